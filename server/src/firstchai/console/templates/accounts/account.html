{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% set navigation_item = "Account" %}

{% block title %}Account{% endblock %}

{% block content %}
<div class="page-title">
  <p class="label">Editor console</p>
  <h1>Account</h1>
</div>
<div class="columns">
  <section class="card row">
    <div>
      <h2 class="card-title">{{ editor.email }}</h2>
      <p class="caption">Readers never see this address.</p>
    </div>
    {{ controls.render_action("Sign out", "/console/sign-out") }}
  </section>
  <form class="card stack form" method="post">
    {{ controls.render_csrf_field() }}
    <div>
      <h2 class="card-title">Change your password</h2>
      <p class="caption">This signs you out of every other browser.</p>
    </div>
    {# Tells a password manager which account the new password is for. #}
    <input autocomplete="username" value="{{ editor.email }}" hidden>
    {{ controls.render_form_error() }}
    {{ controls.render_field(form.current_password, autocomplete="current-password") }}
    {{ controls.render_field(form.new_password, autocomplete="new-password") }}
    <div class="actions"><button class="button">Change password</button></div>
  </form>
</div>
{% endblock %}
