<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <script>
      // Applies the stored theme before the first paint. The key is the settings' in storage/settings.ts.
      try {
        const { theme } = JSON.parse(localStorage.getItem('preferences\\settings'));
        if (theme === 'light' || theme === 'dark') document.documentElement.classList.add(theme);
      } catch {
        // Nothing is stored, so the system's theme applies.
      }
    </script>
    <style>
      html {
        background: var(--color-page);
        color: var(--color-foreground);
        color-scheme: light dark;
      }
      html.light {
        color-scheme: light;
      }
      html.dark {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
