{% from "controls.html" import render_alert, render_disclosure %}
{% from "shared/components.html" import render_source_link, render_tag %}
{% from "shared/icons.html" import render_icon %}

{% macro render_run(run, title) %}
<div>
  <div class="row">
    <h2 class="card-title">{{ title }}</h2>
    {{ render_tag(run.outcome | capitalize, "warning" if run.error else "accent") }}
  </div>
  <p class="caption">Started {{ run.started_at | format_time }}</p>
</div>
{{ render_alert(run.error | format_sentence) if run.error }}
<ol class="stack tight">
  {% for stage in run.stages %}
  {% set has_failed = stage.failures or (run.error and loop.last) %}
  <li>
    <div class="row">
      <span class="stage-name {{ 'warning' if has_failed else 'accent' }}">
        {{ render_icon("alert" if has_failed else "clock" if stage.duration_ms is none else "check") }}
        {{ stage.name | replace("_", " ") | capitalize }}
      </span>
      <span class="caption">{{ "Unfinished" if stage.duration_ms is none else (stage.duration_ms / 1000) | format_duration }}</span>
    </div>
    {% for failure in stage.failures %}<p class="caption stage-failure">{{ failure }}</p>{% endfor %}
  </li>
  {% endfor %}
</ol>
{% if run.rejected_drafts %}
{% call render_disclosure(run.rejected_drafts | length | format_count("rejected draft")) %}
<ul class="stack tight">
  {% for draft in run.rejected_drafts %}{{ render_rejected_draft(draft) }}{% endfor %}
</ul>
{% endcall %}
{% endif %}
{% endmacro %}

{% macro render_rejected_draft(draft) %}
<li class="inset source stack tight">
  <div class="row credit">
    <span class="label">{{ draft.task_name | replace("_", " ") }}, draft {{ draft.revision_number + 1 }}</span>
    {{ render_source_link(draft.source_name, draft.source_url) }}
  </div>
  {% for name, value in draft.content.items() %}
  <p class="scrollable">
    <span class="secondary">{{ name | replace("_", " ") | capitalize }}:</span>
    {{ value | join("; ") if value is sequence and value is not string and value is not mapping else value }}
  </p>
  {% endfor %}
  {% for violation in draft.violations %}{{ render_alert(violation.message | format_sentence) }}{% endfor %}
</li>
{% endmacro %}
