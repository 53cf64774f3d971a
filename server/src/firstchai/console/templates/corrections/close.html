{% extends "corrections/layout.html" %}

{% block title %}{{ edit_verb if saved_values else "Enter" }} the {{ INDEX_TITLES[index] }} close{% endblock %}

{% block fields %}
<div class="field-pair">
  {{ controls.render_field(form.close, inputmode="decimal", autocomplete="off") }}
  {# The decimal keypad of iOS has no minus sign. #}
  {{ controls.render_field(form.change_pct, autocomplete="off") }}
</div>
<div class="field-pair">
  {{ controls.render_field(form.trading_date) }}
  {{ controls.render_field(form.source_name) }}
</div>
{{ controls.render_field(form.source_url) }}
{% endblock %}
