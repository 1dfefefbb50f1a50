<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Sign in to Tutti</title>
    <style nonce="{{ nonce }}">
      :root { --page: #f2f2f7; --text: #000; --secondary: #636366; --accent: #005ecc; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #000; --text: #fff; --secondary: #98989f; --accent: #409cff; }
      }
      body { margin: 0; background: var(--page); color: var(--text); font: 15px/22px system-ui, sans-serif; }
      main { max-width: 358px; margin: 16vh auto 0; padding: 16px; text-align: center; }
      svg { width: 88px; border-radius: 20px; }
      h1 { margin: 20px 0 8px; font-size: 24px; line-height: 30px; }
      p { margin: 0 0 28px; color: var(--secondary); }
      a, button { display: block; box-sizing: border-box; width: 100%; padding: 14px; border: 0; border-radius: 12px; font: 600 17px/22px system-ui, sans-serif; cursor: pointer; }
      a { background: #0071e3; color: #fff; text-decoration: none; }
      button { margin-top: 8px; background: none; color: var(--accent); }
    </style>
  </head>
  <body>
    <main>
      {% include "icon.svg" %}
      <h1>Sign in to Tutti</h1>
      <p>Open Tutti to finish signing in. If it's on another device, copy the link and paste it into the sign-in screen there.</p>
      <a id="open-app" href="tutti://sign-in">Open Tutti</a>
      <button id="copy-link" type="button" aria-live="polite">Copy link</button>
    </main>
    <script nonce="{{ nonce }}">
      const appUrl = 'tutti://sign-in' + location.hash;
      document.getElementById('open-app').href = appUrl;
      document.getElementById('copy-link').addEventListener('click', async (event) => {
        await navigator.clipboard.writeText(location.href);
        event.target.textContent = 'Copied';
      });
      if (matchMedia('(pointer: coarse)').matches) location.href = appUrl;
    </script>
  </body>
</html>
