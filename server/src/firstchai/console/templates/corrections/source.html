{% from "shared/components.html" import render_source_link %}

{# item is a story or a mover. #}
{% macro render_source_card(item) %}
<section class="card source stack">
  <div class="row credit"><h2 class="label">Source text</h2>{{ render_source_link(item.source_name, item.source_url) }}</div>
  <p class="multiline scrollable" tabindex="0">{{ item.source_text }}</p>
</section>
{% endmacro %}
