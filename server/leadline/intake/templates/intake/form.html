{% extends "intake/page.html" %}

{% block title %}{% if form.errors or alert %}Error: {% endif %}Request a call from {{ organisation.name }}{% endblock %}

{% block content %}
<header>
  <p class="business">{{ organisation.name }}</p>
  <h1>Request a call</h1>
  <p>Leave your number and we’ll be in touch.</p>
</header>
<form method="post">
  {% if alert %}<p class="alert" role="alert"><strong>This wasn’t sent.</strong> {{ alert }}</p>{% endif %}
  {% include "intake/field.html" with field=form.name label="Your name" type="text" autocomplete="name" %}
  {% include "intake/field.html" with field=form.phone label="Phone number" type="tel" autocomplete="tel" %}
  {% include "intake/field.html" with field=form.email label="Email" type="email" autocomplete="email" %}
  {% include "intake/field.html" with field=form.message label="How can we help?" %}
  <div class="honeypot" aria-hidden="true">
    <label>Leave this empty <input name="referral_note" tabindex="-1" autocomplete="off"></label>
  </div>
  <label class="consent">
    <input type="checkbox" name="consent" value="{{ ticked_value }}"{% if form.consent.value == ticked_value %} checked{% endif %}>
    <span>{{ consent_wording }}</span>
  </label>
  <button type="submit">Request a call</button>
</form>
{% endblock %}
