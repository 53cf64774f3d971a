<?xml version="1.0" encoding="UTF-8"?>
{% set disclosure = "First Chai is written with AI from public reporting and market data, and read by an AI voice. It is not investment advice." %}
<rss version="2.0"
  xmlns:atom="http://www.w3.org/2005/Atom"
  xmlns:content="http://purl.org/rss/1.0/modules/content/"
  xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"
  xmlns:podcast="https://podcastindex.org/namespace/1.0">
  <channel>
    <atom:link href="{{ feed_url }}" rel="self" type="application/rss+xml"/>
    <title>First Chai</title>
    <description>The business brief that is done before your chai is. AI and tech, product and business, and the stock market, in about seven minutes every morning. {{ disclosure }}</description>
    <link>{{ base_url }}</link>
    <language>en-in</language>
    <itunes:author>First Chai</itunes:author>
    <itunes:category text="News"><itunes:category text="Business News"/></itunes:category>
    <itunes:explicit>false</itunes:explicit>
    <itunes:image href="{{ artwork_url }}"/>
    <itunes:type>episodic</itunes:type>
    {% if owner_email %}
    <itunes:owner>
      <itunes:name>First Chai</itunes:name>
      <itunes:email>{{ owner_email }}</itunes:email>
    </itunes:owner>
    {% endif %}
    <podcast:guid>{{ podcast_guid }}</podcast:guid>
    <podcast:locked>yes</podcast:locked>
    <podcast:txt purpose="ai-content">true</podcast:txt>
    {% for item in items %}
    {% set edition = item.edition %}
    <item>
      <title>{{ edition.id.day }} {{ edition.id.strftime("%b %Y") }}: {{ edition.get_sharpest_story().headline }}</title>
      <guid isPermaLink="false">firstchai-{{ edition.id }}</guid>
      <link>{{ item.page_url }}</link>
      <pubDate>{{ edition.published_at | format_rfc_2822 }}</pubDate>
      {# Players read both elements as HTML, so text is escaped for HTML and then for XML. #}
      <description>{% filter forceescape %}{% include "description.html" %}{% endfilter %}</description>
      <content:encoded>{% filter forceescape %}{% include "show_notes.html" %}{% endfilter %}</content:encoded>
      <enclosure url="{{ item.audio_url }}" length="{{ item.episode.byte_count }}" type="audio/mpeg"/>
      <itunes:duration>{{ item.episode.duration_sec }}</itunes:duration>
      <itunes:explicit>false</itunes:explicit>
      <itunes:image href="{{ artwork_url }}"/>
      <podcast:chapters url="{{ base_url }}/podcast/{{ edition.id }}/chapters.json" type="application/json+chapters"/>
      <podcast:transcript url="{{ base_url }}/podcast/{{ edition.id }}/transcript.vtt" type="text/vtt" language="en"/>
      <podcast:txt purpose="ai-content">true</podcast:txt>
    </item>
    {% endfor %}
  </channel>
</rss>
