{% extends "intake/page.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<section class="notice">
  <span class="badge"><svg viewBox="0 0 24 24" width="32" height="32" aria-hidden="true"><path d="M12 5v9M12 19v.01" stroke-width="3"/></svg></span>
  <h1>{{ title }}</h1>
  <p>{{ message }}</p>
</section>
{% endblock %}
