{% extends "layout.html" %}
{% from "shared/components.html" import render_message_card %}

{% block title %}Mail isn’t set up{% endblock %}

{% block content %}
{% call render_message_card("mail", self.title(), "This server can’t send a reset link. Ask whoever runs it to create your account again.") %}
<a class="button outlined" href="/console/sign-in">Back to sign in</a>
{% endcall %}
{% endblock %}
