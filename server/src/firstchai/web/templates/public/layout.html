{% extends "shared/document.html" %}
{% from "shared/components.html" import render_brand %}

{% block head %}
  <link rel="stylesheet" href="{{ get_asset_url('styles/public.css') }}">
  <script type="module" src="{{ get_asset_url('scripts/public.js') }}"></script>
  {% block metadata %}{% endblock %}
{% endblock %}

{% block body %}
<div class="page">
  <header class="site-header">
    {{ render_brand("/") }}
    {% block header_action %}{% endblock %}
  </header>
  <main id="content" class="stack loose">{% block content %}{% endblock %}</main>
</div>
{% endblock %}
