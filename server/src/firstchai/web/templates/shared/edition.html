{# The parts of an edition that readers and editors see alike. #}

{% macro get_direction(change_pct) -%}
{{ "up" if change_pct > 0 else "down" if change_pct < 0 else "flat" }}
{%- endmacro %}

{% macro render_change(change_pct, is_tag=false) -%}
<span class="change {{ get_direction(change_pct) }}{{ ' tag' if is_tag }}">
  {%- if change_pct %}<svg viewBox="0 0 12 10" role="img" aria-label="{{ get_direction(change_pct) }}"><path d="M6 0l6 10H0z"/></svg>{% endif -%}
  {{ "{:.2f}".format(change_pct | abs) }}%</span>
{%- endmacro %}

{% macro render_correction(correction) %}
<div class="correction" role="note">
  <p class="correction-title">Correction, {{ correction.created_at | format_time(correction.edition_id) }}</p>
  <p class="multiline">{{ correction.note }}</p>
  {{ caller() if caller is defined }}
</div>
{% endmacro %}

{% macro render_audio(episode) %}
<audio controls preload="none" src="/audio/{{ episode.id }}.mp3" aria-label="The brief, read aloud"></audio>
{% endmacro %}
