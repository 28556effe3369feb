import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Uniwind } from 'uniwind';
import { settings } from '@/storage/settings';
import { useColors, useScheme } from './use-colors';

// At load rather than in an effect, so that the first frame already has the chosen theme.
Uniwind.setTheme(settings.get().theme);
settings.subscribe(({ theme }) => Uniwind.setTheme(theme));

/** Carries the theme to what class names can't reach: the navigator, the status bar and the window. */
export function AppTheme({ children }: { children: ReactNode }) {
  const dark = useScheme() === 'dark';
  const { page, card, foreground, line, accent } = useColors();
  const base = dark ? DarkTheme : DefaultTheme;
  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);
  return (
    <ThemeProvider
      value={{
        ...base,
        colors: { ...base.colors, background: page, card, text: foreground, border: line, primary: accent },
      }}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
