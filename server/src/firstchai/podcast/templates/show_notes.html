{% include "description.html" %}
{% for section in edition.sections if section.stories %}
<p>{{ section_titles[section.id] }}</p>
<ul>
{% for story in section.stories %}
<li>{{ story.headline }} (<a href="{{ story.source_url }}">{{ story.source_name }}</a>)
{%- for correction in story.corrections %}<p>Correction: {{ correction.note }}</p>{% endfor %}</li>
{% endfor %}
</ul>
{% endfor %}
{% set sourced_movers = edition.list_visible_movers() | selectattr("source_url") | list %}
{% if sourced_movers %}
<p>Movers</p>
<ul>
{% for mover in sourced_movers %}
<li>{{ mover.company_name }}: {{ mover.reason }} (<a href="{{ mover.source_url }}">{{ mover.source_name }}</a>)</li>
{% endfor %}
</ul>
{% endif %}
{% for correction in edition.list_market_corrections() %}
<p>Correction to the market figures: {{ correction.note }}</p>
{% endfor %}
