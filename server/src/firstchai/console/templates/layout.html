{% extends "shared/document.html" %}
{% from "shared/components.html" import render_brand %}
{% from "shared/icons.html" import render_icon %}

{% block head %}
  <link rel="stylesheet" href="{{ get_asset_url('styles/forms.css') }}">
  <link rel="stylesheet" href="{{ get_asset_url('styles/console.css') }}">
  <script type="module" src="{{ get_asset_url('scripts/console.js') }}"></script>
{% endblock %}

{% block body %}
<div class="page">
  <header class="site-header">
    {{ render_brand("/console/") }}
    {% if editor %}
    <nav class="site-navigation" aria-label="Console">
      {% for name, path in {"Editions": "/console/", "Voices": "/console/voices", "Account": "/console/account"}.items() %}
      <a class="chip" href="{{ path }}"{% if name == navigation_item | default("Editions") %} aria-current="true"{% endif %}>{{ name }}</a>
      {% endfor %}
    </nav>
    {% endif %}
  </header>
  {% if notice %}<p class="toast" role="status">{{ render_icon("check") }}{{ notice }}</p>{% endif %}
  <main id="content" class="stack loose">{% block content %}{% endblock %}</main>
</div>
{% endblock %}
