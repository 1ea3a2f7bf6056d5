<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 12px; background: #f8fafc; font-family: Inter, Arial, sans-serif; color: #1e293b">
    <div style="max-width: 520px; margin: auto; background: #ffffff; border: 1px solid #e2e8f0; border-top: 8px solid {{ brand.color }}; border-radius: 14px; padding: 24px">
      {% if brand.logo_url %}<img src="{{ brand.logo_url }}" alt="" height="48" />{% endif %}
      <p dir="auto" style="margin: 8px 0 24px; font-weight: 700">{{ brand.name }}</p>
      <h1 dir="auto" style="font-size: 22px">{{ title }}</h1>
      <p>Hello <bdi>{{ recipient_name }}</bdi>,</p>
      <p style="line-height: 1.5; white-space: pre-line">{{ body }}</p>
      {% if code %}
      <p>Your code:</p>
      <p style="padding: 16px; background: #f1f5f9; border-radius: 10px; text-align: center; font-size: 28px; font-weight: 700; letter-spacing: 4px">{{ code }}</p>
      {% endif %}
      {% if link_url %}<p><a href="{{ link_url }}" style="color: #1e293b; font-weight: 700">Open in the app</a></p>{% endif %}
    </div>
  </body>
</html>
