<!doctype html>
<html lang="en-IN">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title %}{% endblock %} · First Chai</title>
  <link rel="icon" href="{{ get_asset_url('icon.svg') }}" type="image/svg+xml">
  {% for name in ["tokens", "base", "components", "edition"] %}
  <link rel="stylesheet" href="{{ get_asset_url('styles/' ~ name ~ '.css') }}">
  {% endfor %}
  {% block head %}{% endblock %}
</head>
<body>
  <a class="skip-link button" href="#content">Skip to content</a>
  {% block body %}{% endblock %}
</body>
</html>
