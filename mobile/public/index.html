<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f2f2f7" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#161616" />
    <script>
      // Applies the stored theme before the first paint. The key is that of `theme` in storage/settings.ts.
      try {
        const theme = JSON.parse(localStorage.getItem('preferences\\theme'));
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
      .launch {
        margin: auto;
        display: grid;
        justify-items: center;
        gap: 16px;
        color: var(--color-muted);
        font:
          0.9375rem system-ui,
          sans-serif;
      }
      /* On a phone, text that may shrink breaks a long word. The layer lets any other width override this. */
      @layer phone {
        .shrink {
          min-width: 0;
        }
      }
      /* The browser's twins of the kit's Icon, Appear and Glide. */
      .icon {
        flex: none;
        position: relative;
        fill: none;
        stroke: currentColor;
        stroke-width: 2;
        stroke-linecap: round;
        stroke-linejoin: round;
        pointer-events: none;
      }
      @media (prefers-reduced-motion: no-preference) {
        .appear {
          animation: appear 140ms;
        }
        .glide {
          transition: left 180ms ease-out;
        }
      }
      @keyframes appear {
        from {
          opacity: 0;
          transform: translateY(6px);
        }
      }
      /* The navigator collapses a covered screen. Its list would then measure each row as 0 and draw them all. */
      #root div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        z-index: -1;
      }
      /* It only stacks a hidden tab behind the others, where it would still be laid out, painted and tabbed into. */
      #root div[aria-hidden='true'][style*='display: none'],
      #root div[style*='z-index: -1'] {
        content-visibility: hidden;
        @supports not (content-visibility: hidden) {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <!-- Shown while the app downloads. Its first render replaces this. -->
      <div class="launch" role="status">
        <svg viewBox="0 0 64 64" width="88" height="88" aria-hidden="true">
          <rect width="64" height="64" rx="14.5" fill="var(--color-brand)" />
          <g fill="none" stroke="#fff" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round">
            <path d="M15 37H26.5V26.5H37.5V16H49" />
            <path d="M15 48H49" opacity="0.5" />
          </g>
        </svg>
        Opening your journal…
      </div>
    </div>
  </body>
</html>
