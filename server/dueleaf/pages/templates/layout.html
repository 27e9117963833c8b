<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language.is_right_to_left else 'ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  {# Safari would turn amounts and cheque numbers into phone links. #}
  <meta name="format-detection" content="telephone=no">
  <title>{% block title required %}{% endblock %}</title>
  <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include 'pages/templates/leaf.svg' %}{% endfilter %}">
  <style>{{ stylesheet | safe }}</style>
</head>
<body>
  <main>
    {% block content required %}{% endblock %}
  </main>
  <footer>{% include "pages/templates/leaf.svg" %}<span lang="en">Dueleaf</span></footer>
</body>
</html>
