{% from "controls.html" import render_title_bar %}
{% set edition_path = "/console/editions/" ~ edition_date %}
{% set current_section_id = section.id if section is defined else none %}

<div class="stack">
  {{ render_title_bar(edition.status if edition else "Not built", edition_date | format_day, "/console/") }}
  {% if edition %}
  <nav class="chips" aria-label="Edition">
    {% for section_id in ["stock_market", "ai_tech", "product_business"] %}
    <a class="chip" href="{{ edition_path }}?section={{ section_id }}"{% if section_id == current_section_id %} aria-current="page"{% endif %}>{{ SECTION_TITLES[section_id] }}</a>
    {% endfor %}
    <a class="chip" href="{{ edition_path }}/status"{% if not current_section_id %} aria-current="page"{% endif %}>Run and delivery</a>
  </nav>
  {% endif %}
</div>
