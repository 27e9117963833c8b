{% extends "pages/templates/layout.html" %}

{% block title %}{{ document.title.render(language) }} · Dueleaf{% endblock %}

{% block content %}
<nav>
  {% for code, name in other_languages.items() %}
  <a class="button tinted" href="?language={{ code }}" lang="{{ code }}">{{ name }}</a>
  {% endfor %}
</nav>
<h1>{{ document.title.render(language) }}</h1>
<p>{{ document.introduction.render(language, operator=operator_name) }}</p>
{% for section in document.sections %}
<section class="card">
  <h2>{{ section.heading.render(language) }}</h2>
  {% for paragraph in section.paragraphs %}
  <p>{{ paragraph.render(language) }}</p>
  {% endfor %}
</section>
{% endfor %}
<section class="card">
  <h2>{{ contact_heading }}</h2>
  <p>{{ operator_name }}</p>
  <a class="button" href="mailto:{{ operator_email }}" dir="ltr">{{ operator_email }}</a>
</section>
{% endblock %}
