<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#2b1710" />
    <title>{% block title %}{% endblock %} · Coatbook</title>
    <link rel="icon" href="static/logo.svg" />
    <link rel="stylesheet" href="static/page.css" />
  </head>
  <body>
    <header>
      <p class="brand"><img src="static/logo.svg" alt="" width="48" height="48" />Coatbook</p>
    </header>
    <main>
      {% block icon %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
