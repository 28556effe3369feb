import './plural-rules';
import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

// English is the source language: each message carries its own text, compiled on first use. So a
// stale catalog can never show an id or a raw placeholder. `npm run i18n:extract` writes one for translators.
const compiled = new Map<string, ReturnType<typeof compileMessage>>();
i18n.setMessagesCompiler((message) => {
  if (!compiled.has(message)) compiled.set(message, compileMessage(message));
  return compiled.get(message)!;
});
i18n.loadAndActivate({ locale: 'en', messages: {} });

export { i18n };
