import { EMAIL_CODE, emailCodeReplySchema } from '@journal/core';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { definePreference } from '@/storage/preferences';

const awaitedCodeSchema = emailCodeReplySchema.extend({
  email: z.string(),
  serverUrl: z.string(),
  /** The screen that asked for it. */
  route: z.enum(['/sign-in', '/add-email']),
  /** Of the account that is adding the address, so that the next user is not shown it. */
  userId: z.string().optional(),
  sentAt: z.number(),
  /** Still true at launch only if the app was ended with the code step open. */
  isOnScreen: z.boolean(),
});
export type AwaitedCode = z.infer<typeof awaitedCodeSchema>;
export type CodePurpose = Pick<AwaitedCode, 'serverUrl' | 'route' | 'userId'>;

// Stored, because a phone may end the app, and a browser reload its tab, while the user fetches the code.
const stored = definePreference('awaited-code', awaitedCodeSchema.nullable(), null);

function store(code: AwaitedCode | null): void {
  try {
    if (code) stored.set(code);
    else stored.reset();
  } catch {
    // A full disk must not stop anyone signing in: the step then lasts as long as the app does.
  }
}

function liveCode(): AwaitedCode | null {
  const code = stored.get();
  return code && Date.now() - code.sentAt < minutesToMilliseconds(EMAIL_CODE.minutes) ? code : null;
}

function markOnScreen(isOnScreen: boolean): void {
  const code = stored.get();
  if (code) store({ ...code, isOnScreen });
}

/** The code that was sent for this purpose and still works. Setting null returns to the address. */
export function useAwaitedCode({
  serverUrl,
  route,
  userId,
}: CodePurpose): [AwaitedCode | null, (code: AwaitedCode | null) => void] {
  const [awaited, setAwaited] = useState(() => {
    const code = liveCode();
    return code?.serverUrl === serverUrl && code.route === route && code.userId === userId ? code : null;
  });
  const isShown = awaited !== null;
  useEffect(() => {
    if (!isShown) return;
    markOnScreen(true);
    return () => markOnScreen(false);
  }, [isShown]);
  return [
    awaited,
    (code) => {
      store(code);
      setAwaited(code);
    },
  ];
}

/** At launch, returns to the code step if the app was ended there. */
export function useResumeCodeStep(): void {
  const pathname = usePathname();
  const resume = useEffectEvent(() => {
    const code = liveCode();
    if (!code && stored.get()) store(null);
    if (code?.isOnScreen && code.route !== pathname) router.navigate(code.route);
  });
  useEffect(() => resume(), []);
}
