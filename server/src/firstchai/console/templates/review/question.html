{% from "shared/components.html" import render_tag %}

{# The caller supplies the control that voids the question. #}
{% macro render_question(question) %}
<div class="inset stack tight">
  <div>
    <p class="strong">{{ question.text }}</p>
    <p class="secondary">Answer: {{ question.options[question.correct_index] }}</p>
  </div>
  {% if question.is_void %}
  <p>{{ render_tag("Voided: everyone gets the point", "warning") }}</p>
  {% else %}
  {{ caller() }}
  {% endif %}
</div>
{% endmacro %}
