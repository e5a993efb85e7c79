<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Sign in to Replydeck</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='landing.css') }}">
  </head>
  <body>
    <main>
      <img src="{{ url_for('static', filename='logo.svg') }}" width="60" height="60" alt="">
      {% if not intent_url %}
        <h1>This link is incomplete</h1>
        <p>Open the link in your email again, or ask for a new one in the Replydeck app.</p>
      {% else %}
        <h1>Sign in to Replydeck</h1>
        {% if qr_code_url %}
          <p>Scan this code with the Android phone that has Replydeck.</p>
          <img class="qr-code" src="{{ qr_code_url }}" alt="QR code of your sign-in link">
          <a class="button secondary" href="{{ intent_url }}">Open on this device</a>
        {% else %}
          <p>You’re almost there. Open the app to finish signing in.</p>
          <a class="button" href="{{ intent_url }}">Open Replydeck</a>
        {% endif %}
        <p class="note">
          This link works once, within {{ lifetime_minutes }} minutes of being sent. If Replydeck
          isn’t on your phone yet, ask your administrator for the app.
        </p>
      {% endif %}
    </main>
  </body>
</html>
