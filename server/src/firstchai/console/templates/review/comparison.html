{% from "controls.html" import render_disclosure %}
{% from "shared/components.html" import render_source_link %}

{% macro render_segments(segments) -%}
{% for segment in segments -%}
  {% if segment.highlight == "matched" %}<mark class="accent">{{ segment.text }}</mark>
  {%- elif segment.highlight %}<mark class="warning" title="Not found in the source">{{ segment.text }}</mark>
  {%- else %}{{ segment.text }}{% endif %}
{%- endfor %}
{%- endmacro %}

{% macro render_source(comparison, name, url) %}
<div class="inset source stack tight">
  <div class="row"><span class="label">Source</span>{{ render_source_link(name, url) }}</div>
  {% for excerpt in comparison.excerpts %}
  <p>{{ render_segments(excerpt) }}</p>
  {% else %}
  <p class="secondary">Its text isn’t stored. Open the link to check.</p>
  {% endfor %}
  {% if comparison.source %}
  {% call render_disclosure("Full text") %}<p class="multiline">{{ render_segments(comparison.source) }}</p>{% endcall %}
  {% endif %}
</div>
{% endmacro %}

{% macro render_price_source(name, url) -%}
{{ render_source_link(name ~ " (uploaded)" if url and "/console/uploads/" in url else name, url) }}
{%- endmacro %}
