import path from 'node:path';
import { act, configure, renderRouter } from 'expo-router/testing-library';

configure({ asyncUtilTimeout: 10_000 });

/** Renders the real app at a route. It turns on Jest's fake timers, which `findBy…` and `waitFor` advance. */
export async function renderApp(initialUrl = '/') {
  const app = renderRouter(path.join(__dirname, '../../src/app'), { initialUrl });
  await act(async () => {});
  return app;
}
