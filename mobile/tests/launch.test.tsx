import { screen } from 'expo-router/testing-library';
import { renderApp } from './support/render-app';

test('the app opens at its home route', async () => {
  await renderApp();
  expect(screen).toHavePathname('/');
});
