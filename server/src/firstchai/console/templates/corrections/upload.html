{% extends "corrections/layout.html" %}

{% block title %}Upload an exchange file{% endblock %}

{% block fields %}
<p class="secondary">Its figures replace this brief’s, and the file is kept as their source.</p>
{{ controls.render_field(form.file_format) }}
{{ controls.render_field(form.file, required=true) }}
{{ controls.render_field(form.trading_date) }}
{% endblock %}
