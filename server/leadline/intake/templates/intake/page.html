<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="data:,">
    <style>{% include "intake/page.css" %}</style>
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <svg viewBox="6 8 36 32" width="18" height="16" aria-hidden="true"><path d="M10 21v6M17 13v22M24 18v12M31 24h7" stroke-width="4"/></svg>
      Powered by Leadline
    </footer>
  </body>
</html>
