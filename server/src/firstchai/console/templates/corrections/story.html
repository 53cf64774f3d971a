{% extends "corrections/layout.html" %}
{% from "corrections/source.html" import render_source_card %}
{% from "review/question.html" import render_question %}
{% from "shared/components.html" import render_tag %}

{% block title %}{{ edit_verb }} a story{% endblock %}

{% block fields %}
{{ controls.render_field(form.headline, has_counter=true, rows=3) }}
{{ controls.render_field(form.summary, has_counter=true, rows=8) }}
{{ controls.render_field(form.takeaway, has_counter=true, rows=3) }}
{% endblock %}

{% block extra_fields %}
{% if question %}
<div class="field">
  <p class="strong">A quiz question rests on this story</p>
  {% call render_question(question) %}{{ controls.render_checkbox(form.voids_question) }}{% endcall %}
</div>
{% endif %}
{% endblock %}

{% block preview %}
{% if not is_draft %}<p>{{ render_tag("Corrected", "warning") }}</p>{% endif %}
<h3 class="lead" data-preview-for="headline">{{ form.headline.data or "" }}</h3>
<p class="secondary" data-preview-for="summary">{{ form.summary.data or "" }}</p>
<p class="takeaway" data-preview-for="takeaway">{{ form.takeaway.data or "" }}</p>
{% endblock %}

{% block reference %}{{ render_source_card(story) }}{% endblock %}
