{# A description is limited to 4,000 bytes, so lists of unbounded size are in show_notes.html. #}
<p>{{ disclosure }}</p>
{% for chapter in item.chapters %}
<p>{{ chapter.start_sec | format_timestamp }} {{ chapter.title }}</p>
{% endfor %}
<p><a href="{{ item.page_url }}">Read this brief with its sources{{ " and corrections" if edition.corrections else "" }}</a></p>
