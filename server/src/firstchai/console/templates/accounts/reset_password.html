{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% from "shared/components.html" import render_message_card %}

{% block title %}Choose a new password{% endblock %}

{% block content %}
{% call render_message_card("lock", self.title(), "This signs you in here, and out of every other browser.") %}
<form class="stack form" method="post">
  {{ controls.render_csrf_field() }}
  {{ controls.render_field(form.new_password, autocomplete="new-password") }}
  <button class="button">Save and sign in</button>
</form>
{% endcall %}
{% endblock %}
