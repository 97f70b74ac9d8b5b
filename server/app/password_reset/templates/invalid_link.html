{% extends "layout.html" %}
{% block title %}This link no longer works{% endblock %}
{% block icon %}
<svg class="icon warning" viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="12" cy="12" r="9" />
  <path d="M12 7v5l3.5 2" />
</svg>
{% endblock %}
{% block content %}
<p>It has expired or has already been used.</p>
<p>To get a new one, open Coatbook and tap <strong>Forgot password</strong> on the sign-in screen.</p>
{% endblock %}
