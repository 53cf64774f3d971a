{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% from "shared/components.html" import render_message_card %}

{% block title %}Reset your password{% endblock %}

{% block content %}
{% call render_message_card("mail", self.title(), "We’ll mail you a link to choose a new one.") %}
<form class="stack form" method="post">
  {{ controls.render_csrf_field() }}
  {{ controls.render_form_error() }}
  {{ controls.render_field(form.email, autocomplete="username") }}
  <button class="button">Send the link</button>
</form>
<a class="link" href="/console/sign-in">Back to sign in</a>
{% endcall %}
{% endblock %}
