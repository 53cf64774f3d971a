{% extends "public/layout.html" %}
{% from "shared/components.html" import render_message_card %}

{% block title %}{{ page.title }}{% endblock %}

{% block content %}
{% call render_message_card("search" if page.status_code == 404 else "clock", page.title, page.message) %}
{% if page.status_code == 404 %}
<a class="button" href="/">Read the latest brief</a>
{% else %}
<a class="button" href="">Try again</a>
{% endif %}
{% endcall %}
{% endblock %}
