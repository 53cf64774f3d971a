{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% from "shared/components.html" import render_message_card %}

{% block title %}Sign in{% endblock %}

{% block content %}
{% call render_message_card("cup", "Editor console", "Sign in to review this morning’s brief.") %}
<form class="stack form" method="post">
  {{ controls.render_csrf_field() }}
  {{ controls.render_form_error() }}
  {{ controls.render_field(form.email, autocomplete="username") }}
  {{ controls.render_field(form.password, autocomplete="current-password") }}
  <button class="button">Sign in</button>
</form>
<a class="link" href="/console/forgot-password">Forgot your password?</a>
{% endcall %}
{% endblock %}
