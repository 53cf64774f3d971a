{% extends "public/layout.html" %}
{% from "public/link_preview.html" import render_link_preview %}
{% from "shared/components.html" import render_message_card %}
{% from "shared/icons.html" import render_icon %}
{% set description = "Five questions on the day’s news, in about a minute. See who comes first each morning." %}

{% block title %}Join a quiz league{% endblock %}

{% block metadata %}
  <meta name="robots" content="noindex">
{{ render_link_preview("Join my quiz league on First Chai", description, page_url, artwork_url) }}
{% endblock %}

{% block content %}
{% call render_message_card("trophy", "You’re invited to a league", description) %}
<div class="invite row">
  <div>
    <p class="label" role="status" data-copy-status>Invite code</p>
    <p class="invite-code">{{ code }}</p>
  </div>
  <button class="icon-button" type="button" aria-label="Copy the code" data-copy="{{ code }}" hidden>{{ render_icon("copy") }}</button>
</div>
<a class="button" href="firstchai://join/{{ code }}">Open in the app</a>
<p class="caption">If nothing opens, install First Chai, go to Leagues, tap Join and enter this code.</p>
<a class="link" href="/">Read the latest brief</a>
{% endcall %}
{% endblock %}
