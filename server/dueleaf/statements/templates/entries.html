{% from "statements/templates/icons.html" import render_icon %}

{% macro render_subtotal(label, balance) %}
<tr class="subtotal">
  <th scope="row" colspan="3">{{ label.render(language) }}</th>
  <td class="amount">{{ formats.format_balance(balance, language) }}</td>
</tr>
{% endmacro %}

<table aria-labelledby="entries-title">
  <thead>
    <tr>
      <th class="date">{{ texts.DATE.render(language) }}</th>
      <th>{{ texts.DETAILS.render(language) }}</th>
      <th class="amount">{{ texts.AMOUNT.render(language) }}</th>
      <th class="balance">{{ texts.BALANCE.render(language) }}</th>
    </tr>
  </thead>
  <tbody>
    {% if first_page_url %}
    {{ render_subtotal(texts.CARRIED_FORWARD, page.closing_balance) }}
    {% elif date_range.end_date %}
    {{ render_subtotal(texts.CLOSING_BALANCE, page.closing_balance) }}
    {% endif %}
    {% for line in page.lines %}
    {% if line.is_adjustment or not line.balance_change %}
    {% set tone, icon = "adjustment", "swap" %}
    {% elif line.balance_change < 0 %}
    {% set tone, icon = "payment", "arrow-down" %}
    {% else %}
    {% set tone, icon = "debt", "arrow-up" %}
    {% endif %}
    <tr>
      <td class="date">{{ formats.format_short_date(line.occurred_on) }}</td>
      <td class="details">
        {% if line.is_cheque %}
        <span class="badge {{ 'cheque' if tone == 'payment' else tone }}">{{ render_icon("card") }}</span>
        {% else %}
        <span class="badge {{ tone }}">{{ render_icon(icon) }}</span>
        {% endif %}
        <b>{{ line.title }}</b>
        {% if line.note %}
        <span class="note"><bdi>{{ line.note }}</bdi></span>
        {% endif %}
      </td>
      <td class="amount {{ tone }}">{% if line.balance_change %}<span dir="ltr">{{ formats.format_change(line.balance_change) }}</span>{% endif %}</td>
      <td class="balance"><span class="label">{{ texts.BALANCE.render(language) }}</span> {{ formats.format_balance(line.balance_after, language) }}</td>
    </tr>
    {% else %}
    <tr><td class="empty" colspan="4">{{ texts.NO_ENTRIES_IN_RANGE.render(language) }}</td></tr>
    {% endfor %}
    {% if next_page_url or date_range.start_date %}
    {{ render_subtotal(texts.BROUGHT_FORWARD, page.opening_balance) }}
    {% endif %}
  </tbody>
</table>
