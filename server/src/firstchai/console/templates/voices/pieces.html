{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% from "shared/components.html" import render_source_link, render_tag %}
{% from "shared/icons.html" import render_icon %}
{% set navigation_item = "Voices" %}

{% block title %}Voices{% endblock %}

{% block content %}
<div class="row">
  <div class="page-title">
    <p class="label">Week of {{ week_of | format_short_day }}</p>
    <h1>Voices</h1>
  </div>
  <nav class="cluster" aria-label="Weeks">
    {% if previous_week %}<a class="icon-button" href="?week={{ previous_week }}" aria-label="Previous week">{{ render_icon("previous") }}</a>{% endif %}
    {% if next_week %}<a class="icon-button" href="?week={{ next_week }}" aria-label="Next week">{{ render_icon("chevron") }}</a>{% endif %}
  </nav>
</div>

<div class="columns">
  <section class="stack" aria-label="Published pieces">
    {% for piece, body in bodies_by_piece.items() %}
    <article class="card stack tight">
      <div class="row">
        {{ render_tag(CATEGORY_TITLES[piece.category], "accent") }}
        {{ controls.render_confirmed_action("Unpublish", "/console/voices/" ~ piece.id ~ "/unpublish", "Unpublish this piece?", "“" ~ piece.title ~ "” leaves the app, and its source is never used again. This can’t be undone.") }}
      </div>
      <h2>{{ piece.title }}</h2>
      <p class="secondary credit">{{ piece.source_person }} · {{ render_source_link(piece.source_outlet, piece.source_url) }}</p>
      {% call controls.render_disclosure("Read it, " ~ piece.reading_minutes ~ " min") %}
      <div class="prose stack">{{ body }}</div>
      {% endcall %}
    </article>
    {% else %}
    <div class="card centred stack">
      <span class="icon-tile">{{ render_icon("voices") }}</span>
      <h2 class="card-title">No pieces this week</h2>
      <p class="secondary">A category stays empty until it has a good source.</p>
    </div>
    {% endfor %}
  </section>

  <section id="transcripts" class="card list" aria-label="Transcripts">
    <div class="stack">
      <h2 class="card-title">Transcripts</h2>
      <p class="secondary">Paste a talk or podcast that the feeds miss. It becomes a piece when its category is next empty.</p>
      <div class="actions"><a class="button" href="/console/voices/transcript">{{ render_icon("plus") }}Paste a transcript</a></div>
    </div>
    {% for source in waiting_sources %}
    <div class="row">
      <p class="strong credit">{{ source.person }} · {{ render_source_link(source.outlet, source.url) }}</p>
      {{ render_tag("Waiting: " ~ CATEGORY_TITLES[source.category], "neutral", "clock") }}
    </div>
    {% endfor %}
  </section>
</div>
{% endblock %}
