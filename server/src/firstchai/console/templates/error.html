{% extends "layout.html" %}
{% from "shared/components.html" import render_message_card %}
{% set navigation_item = "" %}
{% set labels_by_name = {"change_pct": "Change, %", "source_url": "Source link", "url": "Link", "text": "Transcript"} %}

{% block title %}{{ page.title }}{% endblock %}

{% block content %}
{% call render_message_card({404: "search", 410: "clock", 503: "clock"}.get(page.status_code, "alert"), page.title, page.message) %}
{% if typed_values and page.status_code != 404 %}
{# Every form with text fields posts to its own URL. This tab keeps the text to copy. #}
<a class="button" href="" target="_blank">{{ "Sign in from a new tab" if page.status_code == 401 else "Try again in a new tab" }}</a>
{% elif page.status_code == 401 %}
<a class="button" href="/console/sign-in">Sign in</a>
{% elif page.status_code == 410 %}
<a class="button" href="/console/forgot-password">Get a new link</a>
{% elif page.status_code >= 500 and method == "GET" %}
<a class="button" href="">Try again</a>
{% else %}
{% if page.status_code == 413 %}<p class="secondary">Use your browser’s Back button to return to the form.</p>{% endif %}
<a class="button" href="/console/">Go to editions</a>
{% endif %}
{% if typed_values %}
<div class="inset stack tight">
  <h2 class="label">Copy what you typed</h2>
  {% for name, value in typed_values.items() %}
  <label class="field strong">{{ labels_by_name.get(name) or name | replace("_", " ") | capitalize }}<textarea class="control" readonly>{{ value }}</textarea></label>
  {% endfor %}
</div>
{% endif %}
{% endcall %}
{% endblock %}
