{# Import these macros "with context": the actions read csrf_token. #}
{% import "controls.html" as controls with context %}
{% from "shared/components.html" import render_tag %}

{% macro render_state_tags(entry) %}
<p class="cluster">
  {% if entry.is_published %}
  {{ render_tag(entry.edition.status | capitalize) }}
  {{ render_tag("Reviewed", "accent", "check") if entry.market_section.reviewed_at else render_tag("Awaiting review", "warning") }}
  {{ render_audio_tag(entry) }}
  {% else %}
  {{ render_tag("Draft" if entry.edition else "Not built", "warning") }}
  {% if entry.edition_run and entry.edition_run.outcome == "running" %}
  {{ render_tag("Building", "accent", "clock") }}
  {% elif entry.edition_run and entry.edition_run.error %}
  {{ render_tag("Build failed", "warning", "alert") }}
  {% endif %}
  {% endif %}
</p>
{% endmacro %}

{% macro render_audio_tag(entry) %}
{% if not entry.needs_audio %}
{{ render_tag("Audio ready", "neutral", "headphones") }}
{% elif entry.audio_run and entry.audio_run.error %}
{{ render_tag("Audio failed", "warning", "alert") }}
{% else %}
{{ render_tag("Audio updating" if entry.episode else "Audio pending", "warning", "clock") }}
{% endif %}
{% endmacro %}

{% macro render_audio_retry(entry) %}
{{ controls.render_action("Retry audio", "/console/editions/" ~ entry.edition_date ~ "/audio", "refresh") }}
{% endmacro %}

{% macro render_draft_actions(entry) %}
{% set edition_path = "/console/editions/" ~ entry.edition_date %}
<p class="secondary">Readers keep the previous brief until this one is published.</p>
{{ controls.render_alert(entry.shortfall | format_sentence) if entry.shortfall }}
<div class="actions">
  {% if entry.edition %}
  {% if not entry.shortfall %}
  {{ controls.render_confirmed_action("Publish", edition_path ~ "/publish", "Publish this brief?", "Readers get it at once. After that, every change needs a correction note.", class="button small") }}
  {% endif %}
  {{ controls.render_confirmed_action("Rebuild", edition_path ~ "/build", "Rebuild this draft?", "The stories are chosen again. Market figures are kept, and so are your edits to any story that stays. The brief is published if it has enough stories.") }}
  {% else %}
  {{ controls.render_action("Build now", edition_path ~ "/build", "refresh", class="button small") }}
  {% endif %}
</div>
{% endmacro %}
