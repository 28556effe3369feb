// Safari's engine, through plain WebDriver. Playwright drives only its own build of WebKit, which it downloads.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { findOnPath } from '../../scripts/lib/programs.mjs';
import { eventually } from './assertions';
import { freePort } from './server';

export const hasWebKit = Boolean(findOnPath('WebKitWebDriver') && findOnPath('Xvfb'));

const ELEMENT_ID = 'element-6066-11e4-a52e-4f735466cecf';
// Visited tabs and the screens under a pushed one stay in the DOM.
const FIND_SHOWING = `return [...document.querySelectorAll(arguments[0])].find((element) => !element.closest('[aria-hidden=true]'))`;

/** Each call that takes a CSS selector waits for its element. */
export interface WebKit {
  goto(url: string): Promise<unknown>;
  click(selector: string): Promise<unknown>;
  /** Adds to a field's text, or gives a file input a path. */
  type(selector: string, text: string): Promise<unknown>;
  text(selector: string): Promise<string>;
  /** Runs a function's body in the page, and awaits what it returns. */
  run<Result>(script: string, ...args: unknown[]): Promise<Result>;
  close(): Promise<void>;
}

async function stop(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, 'exit');
}

async function startDriver() {
  const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '800x1100x24'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [display] = await once(screen.stdout, 'data');
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    stdio: 'ignore',
    env: { ...process.env, DISPLAY: `:${String(display).trim()}`, GDK_BACKEND: 'x11', LANG: 'en_US.UTF-8' },
  });
  async function call<Result>(method: string, route: string, body?: object): Promise<Result> {
    const reply = await fetch(`http://127.0.0.1:${port}${route}`, { method, body: JSON.stringify(body) });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`WebDriver refused ${route}: ${value.error} ${value.message}`);
    return value;
  }
  return { call, end: () => stop(driver).then(() => stop(screen)) };
}

export async function launchWebKit(): Promise<WebKit> {
  const { call, end } = await startDriver();
  const { sessionId } = await eventually(() => call('GET', '/status'))
    .then(() => call<{ sessionId: string }>('POST', '/session', { capabilities: {} }))
    .catch((error) => end().then(() => Promise.reject(error)));
  const post = <Result>(route: string, body = {}) =>
    call<Result>('POST', `/session/${sessionId}${route}`, body);
  const run = <Result>(script: string, ...args: unknown[]) => post<Result>('/execute/sync', { script, args });

  function on<Result>(selector: string, act: (element: Record<string, string>) => Promise<Result>) {
    return eventually(async () => {
      const element = await run<Record<string, string> | null>(FIND_SHOWING, selector);
      if (!element) throw new Error(`No ${selector} in:\n${await run('return document.body.innerText')}`);
      return act(element);
    });
  }

  await post('/window/rect', { width: 500, height: 1000 });
  return {
    run,
    goto: (url) => post('/url', { url }),
    click: (selector) => on(selector, (element) => post(`/element/${element[ELEMENT_ID]}/click`)),
    type: (selector, text) =>
      on(selector, (element) => post(`/element/${element[ELEMENT_ID]}/value`, { text })),
    text: (selector) => on(selector, (element) => run('return arguments[0].innerText', element)),
    close: () => call<void>('DELETE', `/session/${sessionId}`).finally(end),
  };
}
