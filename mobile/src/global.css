@import 'tailwindcss';
@import 'uniwind';

/* Space is in px and type in rem, so a larger browser font grows the text and leaves the gutters alone. */
@theme {
  --spacing: 4px;
  --container-column: 592px;

  --font-sans: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, system-ui, sans-serif;

  --text-display: 2.125rem;
  --text-display--line-height: 2.5625rem;
  --text-figure: 1.375rem;
  --text-figure--line-height: 1.75rem;
  --text-title: 1.0625rem;
  --text-title--line-height: 1.375rem;
  --text-body: 0.9375rem;
  --text-body--line-height: 1.3125rem;
  --text-caption: 0.8125rem;
  --text-caption--line-height: 1.125rem;
  --text-label: 0.6875rem;
  --text-label--line-height: 0.9375rem;

  --radius-chip: 6px;
  --radius-tile: 10px;
  --radius-card: 14px;
  --radius-group: 20px;
  --radius-3xl: 24px;
}

/*
 * Surfaces: page, card, raised (tab bar, menu, toast). Washes that sit on a page or a card: fill, *-soft.
 * Inks: foreground, muted, accent, gain, loss, warning. Each ink reaches 4.5:1 on each of those.
 * Solid fills, which carry on-brand text: brand, danger.
 */
@layer theme {
  :root {
    @variant light {
      --color-page: #f2f2f7;
      --color-card: #ffffff;
      --color-raised: #ffffff;
      --color-fill: rgba(118, 118, 128, 0.11);
      --color-thumb: #ffffff;
      --color-line: rgba(60, 60, 67, 0.13);
      --color-track: #8e8e96;
      --color-scrim: rgba(0, 0, 0, 0.4);

      --color-foreground: #262626;
      --color-muted: #636368;
      --color-accent: #4f46e5;
      --color-gain: #087522;
      --color-loss: #c8000a;
      --color-warning: #8a5700;

      --color-accent-soft: rgba(79, 70, 229, 0.1);
      --color-gain-soft: rgba(22, 163, 74, 0.12);
      --color-loss-soft: rgba(255, 59, 48, 0.1);
      --color-warning-soft: rgba(245, 158, 11, 0.15);

      --color-brand: #4f46e5;
      --color-danger: #c8000a;
      --color-on-brand: #ffffff;
    }

    @variant dark {
      --color-page: #161616;
      --color-card: #1f1f20;
      --color-raised: #2b2b2d;
      --color-fill: rgba(118, 118, 128, 0.18);
      --color-thumb: #48484c;
      --color-line: rgba(255, 255, 255, 0.09);
      --color-track: #6c6c72;
      --color-scrim: rgba(0, 0, 0, 0.6);

      --color-foreground: #f5f5f5;
      --color-muted: #a0a0a6;
      --color-accent: #a5a1ff;
      --color-gain: #54bf5c;
      --color-loss: #ff6f72;
      --color-warning: #f5b544;

      --color-accent-soft: rgba(109, 100, 255, 0.18);
      --color-gain-soft: rgba(84, 191, 92, 0.13);
      --color-loss-soft: rgba(255, 100, 103, 0.13);
      --color-warning-soft: rgba(245, 158, 11, 0.13);

      --color-brand: #4f46e5;
      --color-danger: #c8202a;
      --color-on-brand: #ffffff;
    }
  }
}
