{% from "statements/templates/icons.html" import render_icon %}
{% if has_range %}
<p class="secondary subtitle">{{ formats.format_date_range(date_range, language) }}</p>
{% endif %}
<details{{ " open" if is_range_invalid else "" }}>
  <summary>{{ render_icon("calendar") }}{{ texts.CHOOSE_DATES.render(language) }}</summary>
  <form>
    {% if is_range_invalid %}
    <p class="banner" role="alert">{{ texts.INVALID_RANGE.render(language) }} {{ texts.ALL_DATES_SHOWN.render(language) }}</p>
    {% endif %}
    <div class="actions presets">
      {% for label, preset_range in preset_ranges.items() %}
      <a class="button tinted" href="{{ build_query(preset_range) }}">{{ label.render(language) }}</a>
      {% endfor %}
    </div>
    <label>
      <span class="secondary">{{ texts.START_DATE.render(language) }}</span>
      <input type="date" name="from" value="{{ date_range.start_date or '' }}"{{ " autofocus" if is_range_invalid else "" }}>
    </label>
    <label>
      <span class="secondary">{{ texts.END_DATE.render(language) }}</span>
      <input type="date" name="to" value="{{ date_range.end_date or '' }}">
    </label>
    <button class="button">{{ texts.APPLY_DATES.render(language) }}</button>
  </form>
</details>
