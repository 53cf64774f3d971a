{% from "shared/icons.html" import render_icon %}

{% macro render_brand(url) %}
<a class="brand" href="{{ url }}" aria-label="First Chai">
  <img src="{{ get_asset_url('icon.svg') }}" alt="" width="36" height="36">
  <span>First Chai</span>
</a>
{% endmacro %}

{% macro render_tag(text, tone="neutral", icon_name=none) -%}
<span class="tag {{ tone }}">{{ render_icon(icon_name) if icon_name }}{{ text }}</span>
{%- endmacro %}

{% macro render_source_link(name, url) -%}
{% if url is http_url %}
<a class="link" href="{{ url }}" target="_blank" rel="noopener noreferrer">{{ name }}{{ render_icon("external") }}</a>
{% else %}
<span class="secondary">{{ name }}</span>
{% endif %}
{%- endmacro %}

{# A page that holds one message. The caller supplies its action. #}
{% macro render_message_card(icon_name, title, message) %}
<section class="card message-card stack">
  <span class="icon-tile">{{ render_icon(icon_name) }}</span>
  <h1 class="headline">{{ title }}</h1>
  <p class="secondary reading">{{ message }}</p>
  {{ caller() }}
</section>
{% endmacro %}
