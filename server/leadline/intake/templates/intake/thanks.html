{% extends "intake/page.html" %}

{% block title %}Thank you from {{ organisation.name }}{% endblock %}

{% block content %}
<section class="notice">
  <span class="badge"><svg viewBox="0 0 24 24" width="32" height="32" aria-hidden="true"><path d="m5 12.5 4.5 4.5L19 7.5" stroke-width="2.5"/></svg></span>
  <h1>Thank you</h1>
  {% if has_consent %}
  <p>{{ organisation.name }} has your request. Keep your phone nearby: an AI assistant will call you soon, or when calling hours next begin.</p>
  {% else %}
  <p>{{ organisation.name }} has your details. You didn’t agree to an automated call, so someone from the team will get in touch instead.</p>
  {% endif %}
</section>
{% endblock %}
