{% extends "pages/templates/layout.html" %}
{% from "statements/templates/icons.html" import render_icon %}

{% block title %}{{ texts.PDF_ERROR_TITLE.render(language) }}{% endblock %}

{% block content %}
<div class="illustration">{{ render_icon("download") }}</div>
<section class="card">
  <h1>{{ texts.PDF_ERROR_TITLE.render(language) }}</h1>
  <p>{{ message.render(language) }}</p>
</section>
<a class="button" href="{{ page_url }}">{{ texts.BACK_TO_PAGE.render(language) }}</a>
{% endblock %}
