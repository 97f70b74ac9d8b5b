{% extends "layout.html" %}
{% block title %}Reset your password{% endblock %}
{% block content %}
<p>{{ email }}</p>
<form method="post" action="reset-password" novalidate>
  <input type="hidden" name="token" value="{{ token }}" />
  {# Tells password managers which account the password belongs to. #}
  <input type="email" autocomplete="username" value="{{ email }}" hidden />
  <label for="password">New password</label>
  <div class="field">
    <input
      id="password"
      name="password"
      type="password"
      autocomplete="new-password"
      autocapitalize="none"
      spellcheck="false"
      minlength="{{ min_length }}"
      aria-describedby="password-note"
      aria-invalid="{{ 'true' if error_message else 'false' }}"
      required
      autofocus
    />
    <button id="visibility-toggle" type="button" aria-controls="password" hidden>Show</button>
  </div>
  {% if error_message %}
  <p id="password-note" class="note error" role="alert">{{ error_message }}</p>
  {% else %}
  <p id="password-note" class="note">At least {{ min_length }} characters.</p>
  {% endif %}
  <button type="submit">Save password</button>
</form>
<p class="note footnote">Saving signs you out on every phone.<br />Your quotes stay as they are.</p>
<script src="static/form.js" type="module"></script>
{% endblock %}
