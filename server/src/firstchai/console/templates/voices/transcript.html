{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% set navigation_item = "Voices" %}

{% block title %}Paste a transcript{% endblock %}

{% block content %}
{{ controls.render_title_bar("Voices", self.title(), "/console/voices") }}
<form class="card columns" method="post" enctype="multipart/form-data" data-unsaved="{{ 'true' if error else 'false' }}">
  <div class="stack form">
    {{ controls.render_csrf_field() }}
    {{ controls.render_form_error() }}
    {{ controls.render_field(form.person) }}
    {{ controls.render_field(form.outlet) }}
    {{ controls.render_field(form.url) }}
    {{ controls.render_field(form.category) }}
  </div>
  <div class="stack form">
    {{ controls.render_field(form.text, class="control tall") }}
    <div class="actions">
      <button class="button">Save transcript</button>
      <a class="button outlined" href="/console/voices">Cancel</a>
    </div>
  </div>
</form>
{% endblock %}
