{% from "corrections/history.html" import render_history %}
{% from "review/comparison.html" import render_price_source %}
{% from "shared/components.html" import render_tag %}
{% from "shared/edition.html" import render_change %}
{% from "shared/icons.html" import render_icon %}

<section class="stack" aria-label="Closes">
  <div class="row">
    <h2>Closes</h2>
    <a class="chip" href="{{ edition_path }}/upload">{{ render_icon("upload") }}Upload a file</a>
  </div>
  <div class="columns">
    {% for market in MARKET_TITLES %}
    <ul class="card list">
      {% for index, title in INDEX_TITLES.items() if INDEX_MARKETS[index] == market %}
      <li class="figure-row">
        {% for close in edition.market_closes if close.index == index %}
        <div>
          <h3>{{ title }}</h3>
          <p class="caption credit">{{ close.trading_date | format_short_day }}, {{ render_price_source(close.source_name, close.source_url) }}</p>
        </div>
        <div class="figure-values">
          <p class="close-value">{{ close.close | format_number(market) }}</p>
          {{ render_change(close.change_pct) }}
        </div>
        <a class="icon-button" href="{{ edition_path }}/closes/{{ index }}" aria-label="{{ edit_verb }} {{ title }}">{{ render_icon("edit") }}</a>
        {% else %}
        <h3>{{ title }}</h3>
        {{ render_tag("Missing", "warning") }}
        <a class="icon-button" href="{{ edition_path }}/closes/{{ index }}" aria-label="Enter {{ title }}">{{ render_icon("plus") }}</a>
        {% endfor %}
      </li>
      {% endfor %}
    </ul>
    {% endfor %}
  </div>
  {{ render_history(edition.list_market_corrections()) }}
</section>
