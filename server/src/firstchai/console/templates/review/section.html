{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% from "shared/components.html" import render_tag %}
{% set is_market_section = section.id == "stock_market" %}
{% set is_draft = edition.status == "draft" %}
{% set awaits_review = is_market_section and not is_draft and not section.reviewed_at %}
{% set edition_path = "/console/editions/" ~ edition.id %}
{% set edit_verb = "Edit" if is_draft else "Correct" %}

{% block title %}{{ SECTION_TITLES[section.id] }}, {{ edition.id | format_short_day }}{% endblock %}

{% block content %}
<div class="stack">
  {% include "edition_header.html" %}
  {{ controls.render_form_error() }}
  <section class="card row" aria-label="Summary">
    <div>
      {% if is_draft %}
      <h2 class="card-title">Readers can’t see this draft</h2>
      <p class="caption">Publish or rebuild it under Run and delivery.</p>
      {% elif section.reviewed_at %}
      <h2 class="card-title">Reviewed {{ section.reviewed_at | format_time(edition.id) }}</h2>
      <p class="caption">By {{ section.reviewed_by }}</p>
      {% else %}
      <h2 class="card-title">{{ "Awaiting review" if is_market_section else "No review needed" }}</h2>
      <p class="caption">Check that each figure belongs to the right company and day.</p>
      {% endif %}
    </div>
    <p class="cluster">
      {{ render_tag(matched_count | format_count("figure") ~ " found in sources", "accent", "check") }}
      {{ render_tag(unmatched_count | format_count("figure") ~ " not found", "warning", "alert") if unmatched_count }}
      {% if is_market_section %}
      {% set missing_count = INDEX_TITLES | length - edition.market_closes | length %}
      {% set withheld_count = edition.movers | selectattr("is_withheld") | list | length %}
      {{ render_tag(missing_count | format_count("close") ~ " missing", "warning", "alert") if missing_count }}
      {{ render_tag(withheld_count | format_count("mover") ~ " withheld", "warning", "alert") if withheld_count }}
      {% endif %}
    </p>
  </section>
  {% if awaits_review %}<a class="skip-link button" href="#is_reviewed">Skip to the checkbox</a>{% endif %}
</div>

{% if is_market_section %}
{% include "review/closes.html" %}
{% include "review/movers.html" %}
{% endif %}
{% include "review/stories.html" %}

{% if awaits_review %}
<form class="review-bar row unwrapped" method="post" action="{{ edition_path }}">
  {{ controls.render_csrf_field() }}
  <input type="hidden" name="revision" value="{{ revision }}">
  <label class="checkbox"><input id="is_reviewed" type="checkbox" name="is_reviewed" value="y" required>Stock Market reviewed</label>
  <button class="button small">Save</button>
</form>
{% endif %}
{% endblock %}
