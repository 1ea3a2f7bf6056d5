<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src 'self'; style-src 'nonce-{{ nonce }}'; script-src 'nonce-{{ nonce }}'" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>{{ brand.name }}</title>
    <style nonce="{{ nonce }}">
      body { margin: 0; padding: 48px 16px; background: #f8fafc; color: #1e293b; font: 16px/1.5 Inter, system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
      main { max-width: 400px; margin: auto; padding: 32px 24px 16px; background: #ffffff; border: 1px solid #e2e8f0; border-top: 8px solid {{ brand.color }}; border-radius: 14px }
      h1 { margin: 8px 0 0; font-size: 22px }
      p { color: #5b6b82 }
      a { display: block; margin: 12px 0; padding: 12px; border: 1px solid #1e293b; border-radius: 14px; color: #1e293b; font-weight: 700; text-decoration: none }
      #app-link { margin: 24px 0; background: #1e293b; color: #ffffff }
      #code { display: block; color: #1e293b; font-size: 24px; letter-spacing: 3px; user-select: all }
    </style>
  </head>
  <body>
    <main>
      {% if brand.logo_url %}<img src="{{ brand.logo_url }}" alt="" height="64" />{% endif %}
      <h1 dir="auto">{{ brand.name }}</h1>
      <p>Your career center is an app for your phone.</p>
      <a id="app-link" href="pathloom://">Open in the app</a>
      <p>Nothing happens? Install the app on your phone, then open this link there.</p>
      {% if android_app_url %}<a href="{{ android_app_url }}">Get it for Android</a>{% endif %}
      {% if ios_app_url %}<a href="{{ ios_app_url }}">Get it for iPhone</a>{% endif %}
      <p id="code-hint" hidden>Or choose “I have an invite code” in the app, and enter <b id="code"></b></p>
    </main>
    <script nonce="{{ nonce }}">
      function applyFragment() {
        const appPath = location.hash.slice(1);
        const codeMatch = /^(?:invite|join|institution)\/([A-Z0-9]+)$/.exec(appPath);
        document.getElementById('app-link').href = `pathloom://${appPath}`;
        document.getElementById('code-hint').hidden = !codeMatch;
        document.getElementById('code').textContent = codeMatch && codeMatch[1];
      }
      applyFragment();
      addEventListener('hashchange', applyFragment);
    </script>
  </body>
</html>
