{% extends "pages/templates/layout.html" %}
{% from "statements/templates/icons.html" import render_icon %}
{% set has_range = date_range.start_date or date_range.end_date %}

{% block title %}{{ texts.TITLE.render(language) }} · {{ business.name }}{% endblock %}

{% block content %}
<header>
  <h1><bdi>{{ business.name }}</bdi></h1>
  <p>{{ texts.TITLE.render(language) }} · <bdi>{{ customer.name }}</bdi></p>
</header>

<div class="total">
  {% include "pages/templates/leaf.svg" %}
  <h2>{{ headline.label }}</h2>
  <strong{% if headline.amount | length > 16 %} class="long"{% endif %}>{{ headline.amount }}</strong>
  <p>{{ headline.as_of }}</p>
  {% if headline.notes %}
  <ul>
    {% for note in headline.notes %}
    <li>{{ note }}</li>
    {% endfor %}
  </ul>
  {% endif %}
</div>

<div class="actions">
  <a class="button raised download" href="{{ pdf_url }}" rel="nofollow">{{ render_icon("download") }}{{ texts.DOWNLOAD_PDF.render(language) }}</a>
  {% if business.phone_e164 %}
  <a class="button raised" href="tel:{{ business.phone_e164 }}">{{ render_icon("phone") }}<span dir="ltr">{{ formats.format_phone(business.phone_e164) }}</span></a>
  {% endif %}
</div>

{% if business.payment_instructions and not first_page_url %}
<section class="card">
  <h2>{{ texts.HOW_TO_PAY.render(language) }}</h2>
  <p>
    {% for line in business.payment_instructions.splitlines() %}
    <bdi>{{ line | urlize(nofollow=true) }}</bdi><br>
    {% endfor %}
  </p>
</section>
{% endif %}

{% if open_cheques %}
<section class="card">
  {% include "statements/templates/cheques.html" %}
</section>
{% endif %}

<section class="card" id="entries">
  <h2 id="entries-title">{{ texts.ENTRIES.render(language) }}</h2>
  {% include "statements/templates/date_range.html" %}
  {% if first_page_url %}
  <p class="secondary">{{ texts.HAS_LATER_ENTRIES.render(language) }}</p>
  {% endif %}
  {% if page.lines or has_range %}
  {% include "statements/templates/entries.html" %}
  {% else %}
  <p class="empty">{{ texts.NO_ENTRIES.render(language) }}</p>
  {% endif %}
  {% if next_page_url %}
  <p class="secondary">{{ texts.HAS_EARLIER_ENTRIES.render(language) }}</p>
  {% endif %}
  {% if first_page_url or next_page_url %}
  <nav class="actions">
    {% if first_page_url %}
    <a class="button tinted" href="{{ first_page_url }}">{{ texts.FIRST_PAGE.render(language) }}</a>
    {% endif %}
    {% if next_page_url %}
    <a class="button" rel="next" href="{{ next_page_url }}">{{ texts.NEXT_PAGE.render(language) }}</a>
    {% endif %}
  </nav>
  {% endif %}
</section>
{% endblock %}
