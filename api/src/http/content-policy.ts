import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** Sends a page whose policy lets only this origin's scripts and the page's own inline ones run. */
export function sendPage(reply: FastifyReply, html: string, sources: string[] = []): FastifyReply {
  const inlineScripts = [...html.matchAll(/<script\b[^>]*>([^]*?)<\/script>/gi)]
    // Browsers hash a script after normalising its line ends.
    .map(([, script = '']) => script.replace(/\r\n?/g, '\n'))
    .filter(Boolean)
    .map((script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`);
  const policy = [
    "default-src 'self'",
    ["script-src 'self'", ...inlineScripts].join(' '),
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
    ...sources,
  ];
  return reply
    .header('content-security-policy', policy.join('; '))
    .type('text/html; charset=utf-8')
    .send(html);
}
