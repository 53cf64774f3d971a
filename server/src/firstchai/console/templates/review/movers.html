{% from "review/comparison.html" import render_compact_source, render_price_source, render_segments %}
{% from "shared/components.html" import render_tag %}
{% from "shared/edition.html" import render_change %}
{% from "shared/icons.html" import render_icon %}

<section class="stack" aria-label="Movers">
  <h2>Movers</h2>
  {% for market, market_title in MARKET_TITLES.items() %}
  <div class="card list" id="movers-{{ market }}">
    <h3 class="label">{{ market_title }}</h3>
    {% for mover, comparison in comparisons.movers.items() if mover.market == market %}
    {% set mover_path = edition_path ~ "/movers/" ~ market ~ "/" ~ mover.ticker | urlencode %}
    <div class="columns">
      <div class="stack tight">
        <div class="figure-row">
          <div>
            <h4 class="card-title">{{ mover.company_name }}</h4>
            <p class="caption credit">{{ mover.trading_date | format_short_day }}, {{ render_price_source(mover.price_source_name, mover.price_source_url) }}</p>
          </div>
          {{ render_change(mover.change_pct, is_tag=true) }}
          <a class="icon-button" href="{{ mover_path }}" aria-label="{{ edit_verb }} {{ mover.company_name }}">{{ render_icon("edit") }}</a>
        </div>
        <p{% if not mover.source_name %} class="secondary"{% endif %}>{{ render_segments(comparison.texts[0]) }}</p>
        {% if mover.is_withheld %}
        <p class="cluster">
          {{ render_tag("Withheld from readers", "warning", "alert") }}
          <a class="link" href="{{ mover_path }}">Confirm the move</a>
        </p>
        {% endif %}
      </div>
      {{ render_compact_source(comparison, mover.source_name, mover.source_url) if mover.source_name }}
    </div>
    {% else %}
    <p class="secondary">No movers arrived. Upload the exchange’s file to add them.</p>
    {% endfor %}
  </div>
  {% endfor %}
</section>
