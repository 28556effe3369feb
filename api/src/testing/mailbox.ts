import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export interface Mailbox {
  /** For SMTP_URL. */
  url: string;
  messages: { to: string[]; text: string }[];
  /** What it does with the next message. */
  behaviour: 'accept' | 'refuse' | 'hang before greeting' | 'hang on the message';
  lastCode: () => string;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback, which closes when the test ends. */
export async function openMailbox(): Promise<Mailbox> {
  const messages: Mailbox['messages'] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, done) {
      if (mailbox.behaviour !== 'hang before greeting') done();
    },
    onRcptTo({ address }, _session, done) {
      done(mailbox.behaviour === 'refuse' ? new Error(`No mailbox for ${address}`) : undefined);
    },
    onData(stream, { envelope }, done) {
      void text(stream).then((body) => {
        if (mailbox.behaviour === 'hang on the message') return;
        messages.push({ to: envelope.rcptTo.map(({ address }) => address), text: body });
        done();
      });
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const close = () => new Promise<void>((resolve) => server.close(resolve));
  onTestFinished(close);
  const mailbox: Mailbox = {
    behaviour: 'accept',
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    lastCode: () => /code is (\d+)/.exec(messages.at(-1)?.text ?? '')?.[1] ?? '',
    close,
  };
  return mailbox;
}
