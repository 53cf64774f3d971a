{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% from "corrections/history.html" import render_history %}
{% set is_draft = edition.status == "draft" %}
{% set edit_verb = "Edit" if is_draft else "Correct" %}

{% block content %}
{{ controls.render_title_bar(edition.id | format_day, self.title(), return_path) }}
<form class="columns" method="post" enctype="multipart/form-data" data-unsaved="{{ 'true' if error else 'false' }}">
  <div class="card stack form">
    {{ controls.render_csrf_field() }}
    {{ form.revision() }}
    {{ controls.render_form_error() }}
    {% block fields %}{% endblock %}
    {{ controls.render_field(form.note, has_counter=true, rows=4, required=true) if not is_draft or form.note.data }}
    {% block extra_fields %}{% endblock %}
  </div>
  <div class="stack">
    <section class="card stack" aria-label="Preview">
      <h2 class="label">{{ "Draft" if is_draft else "What readers will see" }}</h2>
      {% block preview %}{% endblock %}
      {% if is_draft %}
      <p class="secondary">No reader has seen this draft, so a change needs no note.</p>
      {% else %}
      <div class="correction">
        <p class="correction-title">Correction, {{ now | format_time(edition.id) }}</p>
        <p class="multiline" data-preview-for="note" data-placeholder="Your note appears here.">{{ form.note.data or "" }}</p>
      </div>
      <p class="caption">A note can’t be edited later. If spoken words change, the audio is recorded again.</p>
      {% endif %}
      <div class="actions">
        <button class="button">{{ "Save draft" if is_draft else "Publish correction" }}</button>
        <a class="button outlined" href="{{ return_path }}">Cancel</a>
      </div>
    </section>
    {% block reference %}{% endblock %}
    {% if corrections %}
    <section class="card stack">
      <h2 class="label">Earlier corrections</h2>
      {{ render_history(corrections) }}
    </section>
    {% endif %}
  </div>
</form>
{% endblock %}
