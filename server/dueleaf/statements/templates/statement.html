{% extends "pages/templates/layout.html" %}
{% set has_range = date_range.start_date or date_range.end_date %}

{% block title %}{{ texts.TITLE.render(language) }} · {{ business.name }}{% endblock %}

{% block content %}
<header>
  <h1><bdi>{{ business.name }}</bdi></h1>
  <p>{{ texts.TITLE.render(language) }} · <bdi>{{ customer.name }}</bdi></p>
</header>

<div class="total">
  {% include "pages/templates/leaf.svg" %}
  {% if customer.balance > 0 %}
  <h2>{{ texts.BALANCE_DUE.render(language) }}</h2>
  {% elif customer.balance < 0 %}
  <h2>{{ texts.CREDIT_BALANCE.render(language) }}</h2>
  {% else %}
  <h2>{{ texts.NOTHING_DUE.render(language) }}</h2>
  {% endif %}
  <strong>{{ format_money(customer.balance | abs) }}</strong>
  <p>{{ texts.AS_OF.render(language, date=format_date(today)) }}</p>
</div>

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

<p class="secondary print-hint">{{ texts.PRINT_HINT.render(language) }}</p>
{% endblock %}
