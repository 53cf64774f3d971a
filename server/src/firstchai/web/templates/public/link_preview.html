{% macro render_link_preview(title, description, page_url, artwork_url) %}
  <link rel="canonical" href="{{ page_url }}">
  <meta name="description" content="{{ description }}">
  <meta property="og:site_name" content="First Chai">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:description" content="{{ description }}">
  <meta property="og:url" content="{{ page_url }}">
  <meta property="og:image" content="{{ artwork_url }}">
  <meta name="twitter:card" content="summary">
{% endmacro %}
