{% extends "public/layout.html" %}
{% from "public/link_preview.html" import render_link_preview %}
{% from "shared/components.html" import render_source_link, render_tag %}
{% from "shared/edition.html" import render_audio, render_correction %}
{% from "shared/icons.html" import render_icon %}
{% set app_url = "firstchai://editions/" ~ edition.id %}
{% set date_text = edition.id | format_day ~ " " ~ edition.id.year %}

{% block title %}{{ date_text }}{% endblock %}

{% block metadata %}
{% set story = edition.get_sharpest_story() %}
{{ render_link_preview(story.headline, "The brief for " ~ date_text ~ ". " ~ story.takeaway, page_url, artwork_url) }}
  <link rel="alternate" type="application/rss+xml" title="First Chai podcast" href="/podcast.xml">
{% endblock %}

{% block header_action %}<a class="button small" href="{{ app_url }}">Open in the app</a>{% endblock %}

{% block content %}
<div class="stack">
  <div class="page-title">
    <p class="label">{{ date_text }}</p>
    <h1>The morning brief</h1>
  </div>
  {% if episode %}
  <div class="card listen" data-player>
    <a class="play-button" href="/audio/{{ episode.id }}.mp3" aria-label="Play">{{ render_icon("play") }}{{ render_icon("pause") }}</a>
    <div>
      <p class="card-title">Listen in {{ [(episode.duration_sec / 60) | round | int, 1] | max }} min</p>
      <p class="caption" role="status">{{ edition.list_stories() | length | format_count("story", "stories") }}, read by an AI voice</p>
    </div>
    {{ render_audio(episode) }}
  </div>
  {% endif %}
  <nav class="chips" aria-label="Sections">
    {% for section in edition.sections %}
    <a class="chip" href="#{{ section.id }}">{{ SECTION_TITLES[section.id] }}</a>
    {% endfor %}
  </nav>
</div>

{% for section in edition.sections %}
<section id="{{ section.id }}" class="stack">
  <div class="row">
    <h2>{{ SECTION_TITLES[section.id] }}</h2>
    {% if section.id != "stock_market" %}
    <span class="caption">{{ section.stories | length | format_count("story", "stories") }}</span>
    {% elif section.reviewed_at %}
    {{ render_tag("Reviewed " ~ section.reviewed_at | format_time(edition.id), "accent", "check") }}
    {% else %}
    {{ render_tag("Awaiting review", "warning") }}
    {% endif %}
  </div>
  {% if section.id == "stock_market" %}
  {% include "public/markets.html" %}
  {% endif %}
  {% for story in section.stories %}
  {% set is_top_story = story.id == edition.sharpest_story_id %}
  <article id="{{ story.id }}" class="card stack story">
    {% if is_top_story or story.corrections %}
    <p class="cluster">
      {{ render_tag("Top story", "accent") if is_top_story }}
      {{ render_tag("Corrected", "warning") if story.corrections }}
    </p>
    {% endif %}
    <h3{% if is_top_story %} class="lead"{% endif %}>{{ story.headline }}</h3>
    <p class="secondary">{{ story.summary }}</p>
    <p class="takeaway">{{ story.takeaway }}</p>
    {% for correction in story.corrections %}{{ render_correction(correction) }}{% endfor %}
    <p class="sources">
      {{ render_source_link(story.source_name, story.source_url) }}
      {% for source in story.other_sources %}
      <span class="caption">{{ "Also in" if loop.first }} {{ render_source_link(source.name, source.url) }}</span>
      {% endfor %}
    </p>
  </article>
  {% endfor %}
</section>
{% endfor %}

<section class="card centred stack">
  <span class="icon-tile">{{ render_icon("check") }}</span>
  <h2>You’re caught up</h2>
  <p class="secondary">The app has the daily quiz, leagues with friends, and audio that plays offline.</p>
  <a class="button" href="{{ app_url }}">Open in the app</a>
</section>
<p class="caption centred">Written with AI from the linked sources and exchange data. Not investment advice.</p>
{% endblock %}
