import type { PasskeyPageQuery } from '@journal/core';

// Every word of these pages is written here: nothing from a request is put into their HTML.

const STYLE = `
  :root { color-scheme: light dark; --page: #f2f2f7; --card: #fff; --text: #262626; --muted: #686868;
    --tint: #4f46e5; --fault: #c8000a; }
  @media (prefers-color-scheme: dark) { :root { --page: #161616; --card: #262626; --text: #f5f5f5;
    --muted: #a1a1a1; --tint: #a5b4fc; --fault: #ff6467; } }
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: var(--page);
    color: var(--text); font: 1rem/1.45 system-ui, sans-serif; text-align: center; }
  main { box-sizing: border-box; width: 100%; max-width: 26rem; padding: 24px; }
  h1 { margin: 8px 0; font-size: 1.75rem; line-height: 1.2; }
  p { margin: 0 0 24px; color: var(--muted); }
  .app { margin: 0; color: var(--tint); font-weight: 600; }
  [role=alert] { color: var(--fault); }
  [role=alert]:empty { margin: 0; }
  button { display: block; width: 100%; min-height: 52px; margin-top: 12px; padding: 8px 16px; border: 0;
    border-radius: 26px; background: var(--card); color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
  button:first-of-type { background: #4f46e5; color: #fff; }
  button#cancel { background: none; color: var(--tint); }
  button:active, button:disabled { opacity: 0.6; }
`;

const SCRIPT = `
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const fault = document.querySelector('[role=alert]');
  const buttons = document.querySelectorAll('[data-kind]');

  const toBytes = (text) =>
    Uint8Array.from(atob(text.replaceAll('-', '+').replaceAll('_', '/')), (char) => char.charCodeAt(0));
  const toText = (buffer) =>
    btoa(String.fromCharCode(...new Uint8Array(buffer))).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');

  function returnToApp(result) {
    location.replace(query.redirect_uri + '?' + new URLSearchParams({ ...result, state: query.state }));
  }

  async function post(step, body) {
    const headers = { 'content-type': 'application/json' };
    const reply = await fetch(step, { method: 'POST', headers, body: JSON.stringify(body) }).catch(() => {
      throw new Error('The server cannot be reached. Check your connection and try again.');
    });
    const json = await reply.json();
    if (!reply.ok) throw new Error(json.error.message);
    return json;
  }

  async function askAuthenticator(options) {
    const publicKey = { ...options, challenge: toBytes(options.challenge) };
    const { id, type, response } = await (options.user
      ? navigator.credentials.create({ publicKey: { ...publicKey, user: { ...options.user, id: toBytes(options.user.id) } } })
      : navigator.credentials.get({ publicKey }));
    const parts = ['clientDataJSON', 'attestationObject', 'authenticatorData', 'signature'];
    const encoded = parts.filter((part) => response[part]).map((part) => [part, toText(response[part])]);
    return { id, rawId: id, type, response: Object.fromEntries(encoded) };
  }

  async function run(kind) {
    if (!window.PublicKeyCredential) throw new Error('This browser has no passkeys. Use an e-mail code instead.');
    const options = await post('begin', { kind, query });
    const credential = await askAuthenticator(options);
    returnToApp(await post('finish', { challenge: options.challenge, credential }));
  }

  for (const button of buttons) {
    button.addEventListener('click', async () => {
      fault.textContent = '';
      buttons.forEach((each) => (each.disabled = true));
      await run(button.dataset.kind).catch((error) => {
        fault.textContent = error.name === 'NotAllowedError' ? 'No passkey was used. You can try again.' : error.message;
      });
      buttons.forEach((each) => (each.disabled = false));
    });
  }
  document.querySelector('#cancel').addEventListener('click', () => returnToApp({ error: 'access_denied' }));
`;

const page = (title: string, text: string, controls = ''): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main>
  <p class="app">Trade Planning Journal</p>
  <h1>${title}</h1>
  <p>${text}</p>
  ${controls}
</main>
</html>`;

const controls = (buttons: string): string =>
  `<p role="alert"></p>${buttons}<button id="cancel">Cancel</button><script>${SCRIPT}</script>`;

export function passkeyPage(
  mode: PasskeyPageQuery['mode'],
  { offersSignUp }: { offersSignUp: boolean },
): string {
  if (mode === 'add') {
    return page(
      'Add a passkey',
      'Next time, sign in with your face, fingerprint or screen lock.',
      controls('<button data-kind="add">Create a passkey</button>'),
    );
  }
  const signUp = offersSignUp ? '<button data-kind="sign-up">Create a new account</button>' : '';
  return page(
    'Sign in',
    'A passkey signs you in with your face, fingerprint or screen lock.',
    controls(`<button data-kind="sign-in">Use my passkey</button>${signUp}`),
  );
}

export const refusalPage = (reason: string): string => page('Passkeys are not available', reason);
