{% extends "layout.html" %}
{% from "queue/entry.html" import render_audio_retry, render_audio_tag, render_draft_actions with context %}
{% from "queue/run.html" import render_run %}
{% from "shared/edition.html" import render_audio %}

{% block title %}Run and delivery, {{ edition_date | format_short_day }}{% endblock %}

{% block content %}
<div class="stack">
  {% include "edition_header.html" %}
  <div class="columns">
    <div class="stack">
      {% if entry.is_published %}
      <section class="card stack" aria-label="Audio">
        <div class="row"><h2 class="card-title">Audio</h2>{{ render_audio_tag(entry) }}</div>
        {% if entry.episode %}
        {{ render_audio(entry.episode) }}
        <p class="caption">{{ entry.episode.duration_sec | format_duration }}, recorded {{ entry.episode.created_at | format_time }}</p>
        {% else %}
        <p class="secondary">Readers have the text, but can’t listen yet.</p>
        {% endif %}
        {{ render_audio_retry(entry) }}
      </section>
      {% include "queue/deliveries.html" %}
      {% else %}
      <section class="card stack">
        <h2 class="card-title">Not published</h2>
        {{ render_draft_actions(entry) }}
      </section>
      {% endif %}
    </div>
    <div class="stack">
      {% for title, run in {"Latest run": entry.edition_run, "Latest audio run": entry.audio_run}.items() if run %}
      <section class="card stack" aria-label="{{ title }}">{{ render_run(run, title) }}</section>
      {% else %}
      <p class="card secondary">No run is on record for this day.</p>
      {% endfor %}
    </div>
  </div>
</div>
{% endblock %}
