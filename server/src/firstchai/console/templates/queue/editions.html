{% extends "layout.html" %}
{% from "queue/entry.html" import render_audio_retry, render_draft_actions, render_state_tags with context %}
{% from "queue/run.html" import render_run %}
{% from "shared/icons.html" import render_icon %}

{% block title %}Editions{% endblock %}

{% block content %}
<div class="page-title">
  <p class="label">Editor console</p>
  <h1>Editions</h1>
</div>

{% for entry in entries if entry.edition_date == today %}
{% set edition_path = "/console/editions/" ~ today %}
<div class="columns">
  <section class="card stack" aria-label="Today">
    <p class="label">Today · {{ today | format_day }}</p>
    <h2>{{ entry.edition.get_sharpest_story().headline if entry.is_published else "Today’s brief isn’t out yet" }}</h2>
    {{ render_state_tags(entry) }}
    {% if entry.is_published %}
    <p class="secondary">{{ entry.edition.list_stories() | length | format_count("story", "stories") }}, published at {{ entry.edition.published_at | format_time(today) }}.</p>
    <div class="actions">
      <a class="button" href="{{ edition_path }}">{{ "Open the edition" if entry.market_section.reviewed_at else "Review Stock Market" }}</a>
      <a class="button outlined" href="{{ edition_path }}/status">Run and delivery</a>
    </div>
    {% if entry.needs_audio %}
    <div class="inset row">
      <p class="secondary">{{ "Readers hear the earlier recording." if entry.episode else "Readers can’t listen yet." }}</p>
      {{ render_audio_retry(entry) }}
    </div>
    {% endif %}
    {% else %}
    {{ render_draft_actions(entry) }}
    {% if entry.edition %}<a class="link" href="{{ edition_path }}">Read the draft{{ render_icon("chevron") }}</a>{% endif %}
    {% endif %}
  </section>
  <section class="card stack" aria-label="Latest run">
    {% if entry.edition_run %}
    {{ render_run(entry.edition_run, "Latest run") }}
    {% else %}
    <h2 class="card-title">No run yet</h2>
    <p class="secondary">The build starts by itself at 5:30 am IST.</p>
    {% endif %}
  </section>
</div>
{% endfor %}

<section class="stack" aria-label="Earlier editions">
  <h2>Earlier</h2>
  <ul class="card list">
    {% for entry in entries if entry.edition_date != today %}
    <li>
      <a class="queue-row" href="/console/editions/{{ entry.edition_date }}{{ '/status' if not entry.is_published }}">
        <div>
          <p class="caption">{{ entry.edition_date | format_day }} {{ entry.edition_date.year }}</p>
          <h3 class="card-title">{{ entry.edition.get_sharpest_story().headline if entry.is_published else "Never published" }}</h3>
        </div>
        {{ render_state_tags(entry) }}
        {{ render_icon("chevron") }}
      </a>
    </li>
    {% else %}
    <li class="secondary">There are no earlier editions.</li>
    {% endfor %}
  </ul>
  {% if next_page_date %}
  <div class="actions"><a class="button outlined" href="/console/?until={{ next_page_date }}">Older editions</a></div>
  {% endif %}
</section>
{% endblock %}
