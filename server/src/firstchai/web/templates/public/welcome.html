{% extends "public/layout.html" %}
{% from "shared/components.html" import render_message_card %}

{% block title %}The morning brief{% endblock %}

{% block content %}
{% call render_message_card("cup", "The first brief is on its way", "AI, business and the markets, by 7 am IST each morning.") %}
<a class="button" href="/">Check again</a>
{% endcall %}
{% endblock %}
