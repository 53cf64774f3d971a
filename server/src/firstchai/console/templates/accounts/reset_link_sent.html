{% extends "layout.html" %}
{% from "shared/components.html" import render_message_card %}

{% block title %}Check your mail{% endblock %}

{% block content %}
{% call render_message_card("mail", self.title(), "If that address belongs to an editor, a link is on its way. It works once, for one hour.") %}
<a class="button outlined" href="/console/sign-in">Back to sign in</a>
{% endcall %}
{% endblock %}
