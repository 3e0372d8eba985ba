<div class="field">
  <label for="{{ field.name }}">{{ label }}{% if not field.field.required %} <span>Optional</span>{% endif %}</label>
  {% if type %}
  <input id="{{ field.name }}" name="{{ field.name }}" type="{{ type }}" autocomplete="{{ autocomplete }}"
    maxlength="{{ field.field.max_length }}" value="{{ field.value|default:'' }}"
    {% if field.field.required %}required{% endif %}
    {% if field.errors %}aria-invalid="true" aria-describedby="{{ field.name }}-error" autofocus{% endif %}>
  {% else %}
  <textarea id="{{ field.name }}" name="{{ field.name }}" rows="2" maxlength="{{ field.field.max_length }}"
    {% if field.errors %}aria-invalid="true" aria-describedby="{{ field.name }}-error" autofocus{% endif %}>{{ field.value|default:"" }}</textarea>
  {% endif %}
  {% if field.errors %}<p class="error" id="{{ field.name }}-error" role="alert">{{ field.errors.0 }}</p>{% endif %}
</div>
