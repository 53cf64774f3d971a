{# Import these macros "with context": they read csrf_token, error and conflicting_values. #}
{% from "shared/icons.html" import render_icon %}

{% macro render_csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{% macro render_alert(message, tone="warning") %}
<p class="alert {{ tone }}">{{ render_icon("alert") }}<span>{{ message }}</span></p>
{% endmacro %}

{% macro render_form_error() %}
{% if error %}
<div role="alert">{{ render_alert("Check the marked fields." if error.field_name | default(none) else error.message, "error") }}</div>
{% endif %}
{% endmacro %}

{% macro render_field(field, has_counter=false, class="control") %}
<div class="field">
  <div class="row unwrapped">
    {{ field.label(class="strong") }}
    {% if has_counter %}
    <span class="caption counter" data-counter-for="{{ field.id }}" data-max-length="{{ field.max_length }}">Up to {{ field.max_length | format_number }}</span>
    {% endif %}
  </div>
  {{ field(class=class, aria_invalid="true" if field.errors else "false", aria_describedby=field.id ~ "-messages", **kwargs) }}
  <div id="{{ field.id }}-messages">
    {% if field.errors %}
    <p class="field-error">{{ field.errors[0] }}</p>
    {% elif field.name in conflicting_values | default({}) %}
    {% set saved_value = conflicting_values[field.name] %}
    <div class="saved-value">
      <p><span class="strong">Latest version:</span> {{ "empty" if saved_value is none else saved_value }}</p>
      <button class="button small outlined" type="button" data-saved-value-for="{{ field.id }}" value="{{ saved_value if saved_value is not none }}">Use this version</button>
    </div>
    {% elif field.description %}
    <p class="caption">{{ field.description }}</p>
    {% endif %}
  </div>
</div>
{% endmacro %}

{% macro render_checkbox(field) %}
<label class="checkbox">{{ field() }}{{ field.label.text }}</label>
{% if field.name in conflicting_values %}
<p class="saved-value"><span class="strong">Latest version:</span> {{ "ticked" if conflicting_values[field.name] else "not ticked" }}</p>
{% endif %}
{% endmacro %}

{% macro render_action(label, path, icon_name=none, class="button small outlined") %}
<form method="post" action="{{ path }}">
  {{ render_csrf_field() }}
  <button class="{{ class }}">{{ render_icon(icon_name) if icon_name }}{{ label }}</button>
</form>
{% endmacro %}

{% macro render_confirmed_action(label, path, question, consequence, class="button small outlined") %}
<div>
  <button class="{{ class }}" type="button" data-dialog-id="{{ path }}" aria-haspopup="dialog">{{ label }}</button>
  <dialog class="dialog" id="{{ path }}" role="alertdialog" aria-label="{{ question }}" aria-describedby="{{ path }}-consequence" closedby="any">
    <form class="stack" method="post" action="{{ path }}">
      {{ render_csrf_field() }}
      <h2>{{ question }}</h2>
      <p id="{{ path }}-consequence" class="secondary">{{ consequence }}</p>
      <button class="button">{{ label }}</button>
      <button class="button outlined" formmethod="dialog" autofocus>Cancel</button>
    </form>
  </dialog>
</div>
{% endmacro %}

{% macro render_disclosure(summary) %}
<details>
  <summary>{{ summary }}{{ render_icon("chevron") }}</summary>
  {{ caller() }}
</details>
{% endmacro %}

{% macro render_title_bar(label, title, back_path) %}
<div class="title-bar">
  <a class="icon-button" href="{{ back_path }}" aria-label="Back">{{ render_icon("back") }}</a>
  <div class="page-title">
    <p class="label">{{ label }}</p>
    <h1>{{ title }}</h1>
  </div>
</div>
{% endmacro %}
