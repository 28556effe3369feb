import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColors, useScheme } from './use-colors';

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
