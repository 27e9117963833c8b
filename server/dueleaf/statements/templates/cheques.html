{% from "statements/templates/icons.html" import render_icon %}
<h2 id="cheques-title">{{ texts.OPEN_CHEQUES.render(language) }}</h2>
<p class="secondary subtitle">{{ texts.OPEN_CHEQUES_HINT.render(language) }}</p>
<table aria-labelledby="cheques-title">
  <thead>
    <tr>
      <th class="date">{{ texts.DUE_DATE.render(language) }}</th>
      <th>{{ texts.DETAILS.render(language) }}</th>
      <th class="amount">{{ texts.AMOUNT.render(language) }}</th>
    </tr>
  </thead>
  <tbody>
    {% for cheque in open_cheques %}
    <tr>
      <td class="date"><span class="label">{{ texts.DUE_DATE.render(language) }}</span> {{ formats.format_short_date(cheque.due_date) }}</td>
      <td class="details">
        <span class="badge cheque">{{ render_icon("card") }}</span>
        <b>{{ texts.CHEQUE.render(language, number=isolate_text(cheque.number)) }}</b>
        <span class="note"><bdi>{{ cheque.bank }}</bdi></span>
      </td>
      <td class="amount cheque">{{ formats.format_number(cheque.amount) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
