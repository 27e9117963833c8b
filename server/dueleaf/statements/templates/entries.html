{% from "statements/templates/icons.html" import render_icon %}

{% macro render_balance(balance) -%}
{{ format_number(balance) }}{% if balance < 0 %} {{ texts.CREDIT.render(language) }}{% endif %}
{%- endmacro %}

{% macro render_subtotal(label, balance) %}
<tr class="subtotal">
  <th scope="row" colspan="3">{{ label.render(language) }}</th>
  <td class="amount">{{ render_balance(balance) }}</td>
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
    {{ render_subtotal(texts.CARRIED_BALANCE, page.closing_balance) }}
    {% elif date_range.end_date %}
    {{ render_subtotal(texts.CLOSING_BALANCE, page.closing_balance) }}
    {% endif %}
    {% for line in page.lines %}
    {% set is_payment = line.balance_change < 0 %}
    {% set tone = "payment" if is_payment else "debt" %}
    <tr>
      <td class="date">{{ format_short_date(line.occurred_on) }}</td>
      <td class="details">
        {% if line.cheque_number is none %}
        <span class="badge {{ tone }}">{{ render_icon("arrow-down" if is_payment else "arrow-up") }}</span>
        <b>{{ texts.ENTRY_TYPES[line.type].render(language) }}</b>
        {% else %}
        <span class="badge {{ 'cheque' if is_payment else 'debt' }}">{{ render_icon("card") }}</span>
        <b>{{ texts.CHEQUE_ENTRY_TYPES[line.type].render(language) }} <bdi>{{ line.cheque_number }}</bdi></b>
        {% endif %}
        {% if line.note %}
        <span class="note"><bdi>{{ line.note }}</bdi></span>
        {% endif %}
      </td>
      <td class="amount {{ tone }}"><span dir="ltr">{{ "−" if is_payment else "+" }}{{ format_number(line.balance_change) }}</span></td>
      <td class="balance"><span class="label">{{ texts.BALANCE.render(language) }}</span> {{ render_balance(line.balance_after) }}</td>
    </tr>
    {% else %}
    <tr><td class="empty" colspan="4">{{ texts.NO_ENTRIES_IN_RANGE.render(language) }}</td></tr>
    {% endfor %}
    {% if next_page_url or date_range.start_date %}
    {{ render_subtotal(texts.OPENING_BALANCE, page.opening_balance) }}
    {% endif %}
  </tbody>
</table>
