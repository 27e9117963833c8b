{% from "statements/templates/icons.html" import render_icon %}
{% if has_range %}
<p class="secondary subtitle">
  {% if date_range.start_date %}{{ texts.START_DATE.render(language) }} {{ format_date(date_range.start_date) }}{% endif %}
  {% if date_range.start_date and date_range.end_date %} · {% endif %}
  {% if date_range.end_date %}{{ texts.END_DATE.render(language) }} {{ format_date(date_range.end_date) }}{% endif %}
</p>
{% endif %}
<details{{ " open" if is_range_invalid else "" }}>
  <summary>{{ render_icon("calendar") }}{{ texts.CHOOSE_DATES.render(language) }}</summary>
  <form action="#entries">
    {% if is_range_invalid %}
    <p class="banner" role="alert">{{ texts.INVALID_RANGE.render(language) }}</p>
    {% endif %}
    <label>
      <span class="secondary">{{ texts.START_DATE.render(language) }}</span>
      <input type="date" name="from" value="{{ date_range.start_date or '' }}">
    </label>
    <label>
      <span class="secondary">{{ texts.END_DATE.render(language) }}</span>
      <input type="date" name="to" value="{{ date_range.end_date or '' }}">
    </label>
    <div class="actions">
      {% if has_range %}
      <a class="button tinted" href="?">{{ texts.ALL_DATES.render(language) }}</a>
      {% endif %}
      <button class="button">{{ texts.APPLY_DATES.render(language) }}</button>
    </div>
  </form>
</details>
