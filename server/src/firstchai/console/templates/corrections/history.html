{% from "controls.html" import render_disclosure %}
{% from "shared/edition.html" import render_correction %}

{% macro render_history(corrections) %}
{% for correction in corrections %}
{% call render_correction(correction) %}
<p class="caption">By {{ correction.created_by }}</p>
{% if correction.previous_values %}
{% call render_disclosure("Earlier version") %}
<dl class="stack tight">
  {% for name, value in correction.previous_values | dictsort %}
  <div><dt class="caption">{{ name[0] | upper }}{{ name[1:] }}</dt><dd>{{ value or "None" }}</dd></div>
  {% endfor %}
</dl>
{% endcall %}
{% endif %}
{% endcall %}
{% endfor %}
{% endmacro %}
