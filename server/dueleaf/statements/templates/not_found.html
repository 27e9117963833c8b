{% extends "pages/templates/layout.html" %}
{% from "statements/templates/icons.html" import render_icon %}

{% block title %}{{ texts.NOT_FOUND_TITLE.render(language) }}{% endblock %}

{% block content %}
<div class="illustration">{{ render_icon("unlink") }}</div>
{% for language in languages %}
<section class="card" lang="{{ language }}" dir="auto">
  <h1>{{ texts.NOT_FOUND_TITLE.render(language) }}</h1>
  <p>{{ texts.NOT_FOUND_MESSAGE.render(language) }}</p>
</section>
{% endfor %}
{% endblock %}
