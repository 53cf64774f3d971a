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
  <div class="row credit"><span class="label">Source</span>{{ render_source_link(name, url) }}</div>
  {% for excerpt in comparison.excerpts %}
  <p>{{ render_segments(excerpt) }}</p>
  {% endfor %}
  {% call render_disclosure("Full text") %}<p class="multiline">{{ render_segments(comparison.source) }}</p>{% endcall %}
</div>
{% endmacro %}

{% macro render_compact_source(comparison, name, url) %}
<p class="inset source credit">
  {% for excerpt in comparison.excerpts %}{{ render_segments(excerpt) }} {% else %}No text is stored. Check {% endfor %}
  {{ render_source_link(name, url) }}
</p>
{% endmacro %}

{% macro render_price_source(name, url) -%}
{{ render_source_link(name ~ " upload" if url and "/console/uploads/" in url else name, url) }}
{%- endmacro %}
