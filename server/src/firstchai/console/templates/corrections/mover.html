{% extends "corrections/layout.html" %}
{% from "corrections/source.html" import render_source_card %}
{% from "shared/edition.html" import render_change %}

{% block title %}{{ "Confirm" if mover.is_withheld else edit_verb }} a mover{% endblock %}

{% block fields %}
<div class="row unwrapped">
  <div>
    <h2 class="card-title">{{ mover.company_name }}</h2>
    <p class="caption">{{ mover.ticker }} · {{ mover.trading_date | format_short_day }}</p>
  </div>
  {{ render_change(mover.change_pct, is_tag=true) }}
</div>
{% if mover.is_withheld %}
{{ controls.render_alert("Readers can’t see this move. Before you show it, check that it isn’t a split, a bonus issue or a demerger.") }}
{% endif %}
{{ controls.render_checkbox(form.is_shown) }}
{{ controls.render_field(form.reason, has_counter=true, rows=3) }}
{{ controls.render_field(form.source_name) }}
{{ controls.render_field(form.source_url) }}
{% endblock %}

{% block reference %}{{ render_source_card(mover) if mover.source_text }}{% endblock %}
