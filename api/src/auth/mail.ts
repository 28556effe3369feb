import { EMAIL_CODE } from '@journal/core';
import nodemailer from 'nodemailer';
import { withDeadline } from '../deadline';
import { isLoopbackUrl } from '../http/exposure';
import type { Settings } from '../settings';

/** Codes and the relay's password leave this machine encrypted, unless the URL itself says otherwise. */
export function requiresTls(smtpUrl: string): boolean {
  const stated = new URL(smtpUrl).searchParams.get('requireTLS');
  return stated ? stated !== 'false' : !isLoopbackUrl(smtpUrl);
}

export async function mailCode(
  { smtpUrl = '', mailFrom, publicUrl, mailTimeoutMs }: Settings,
  email: string,
  code: string,
): Promise<void> {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: requiresTls(smtpUrl),
    connectionTimeout: mailTimeoutMs,
    greetingTimeout: mailTimeoutMs,
    socketTimeout: mailTimeoutMs,
  });
  const domain = publicUrl ? new URL(publicUrl).hostname : 'localhost';
  const sending = transport.sendMail({
    from: mailFrom ?? { name: 'Trade Planning Journal', address: `no-reply@${domain}` },
    to: { name: '', address: email },
    subject: 'Your Trade Planning Journal sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${EMAIL_CODE.minutes} minutes.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  });
  // The limits above are for each step, so a slow relay could add them up past the app's own patience.
  await withDeadline(sending, mailTimeoutMs);
}
