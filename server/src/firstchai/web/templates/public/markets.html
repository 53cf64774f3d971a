{% from "shared/components.html" import render_source_link %}
{% from "shared/edition.html" import get_direction, render_change, render_correction %}

{% for market, market_title in MARKET_TITLES.items() %}
<h3 class="label">{{ market_title }}</h3>
<div class="closes">
  {% for index, title in INDEX_TITLES.items() if INDEX_MARKETS[index] == market %}
  <div class="card close">
    <p class="close-name">{{ title }}</p>
    {% for close in edition.market_closes if close.index == index %}
    <p class="close-value">{{ close.close | format_number(market) }}</p>
    {{ render_change(close.change_pct) }}
    {% if recent_closes[index] | length > 2 %}
    <svg class="sparkline {{ get_direction(close.change_pct) }}" viewBox="0 0 100 24" preserveAspectRatio="none" aria-hidden="true"><polyline points="{{ recent_closes[index] | format_sparkline_points }}"/></svg>
    {% endif %}
    <p class="caption">{{ close.source_name }}, {{ close.trading_date | format_short_day }}</p>
    {% else %}
    <p class="close-missing">Unavailable</p>
    {% endfor %}
  </div>
  {% endfor %}
</div>
{% set movers = edition.list_visible_movers() | selectattr("market", "eq", market) | list %}
{% if movers %}
<div class="card list">
  <div class="row">
    <h4 class="card-title">Movers</h4>
    <span class="caption">At close, {{ movers[0].trading_date | format_short_day }}</span>
  </div>
  {% for mover in movers %}
  <div>
    <div class="row unwrapped">
      <p class="strong">{{ mover.company_name }}</p>
      {{ render_change(mover.change_pct, is_tag=true) }}
    </div>
    <p class="secondary credit">
      {{ mover.reason }}
      {{ render_source_link(mover.source_name, mover.source_url) if mover.source_name }}
    </p>
  </div>
  {% endfor %}
</div>
{% endif %}
{% endfor %}
{% for correction in edition.list_market_corrections() %}{{ render_correction(correction) }}{% endfor %}
