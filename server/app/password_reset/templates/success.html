{% extends "layout.html" %}
{% block title %}Password changed{% endblock %}
{% block icon %}
<svg class="icon success" viewBox="0 0 24 24" aria-hidden="true"><path d="M5 12.5l4.5 4.5L19 7.5" /></svg>
{% endblock %}
{% block content %}
<p>Open Coatbook and sign in as <strong>{{ email }}</strong> with your new password.</p>
<p>You can close this page.</p>
{% endblock %}
