import type { ErrorEvent, StackFrame } from '@sentry/react-native';

const CLASS_NAME = /^[A-Za-z_$][\w$]{0,63}$/;
const FUNCTION_NAME = /^[\w$.<>?]{1,100}$/;
const BUNDLE_NAME = /\/(main\.jsbundle|index\.android\.bundle|[\w-]+-[0-9a-f]{32}\.js)$/;

// Sentry reads frames out of `error.stack`, which starts with the message, so a line of a note can pass for one.
// A real frame names one of the app's bundles.
function allowedFrames({ filename = '', function: name = '', lineno, colno }: StackFrame): StackFrame[] {
  const bundle = BUNDLE_NAME.exec(filename)?.[1];
  if (!bundle) return [];
  return [{ filename: `app:///${bundle}`, function: FUNCTION_NAME.test(name) ? name : '?', lineno, colno }];
}

/** Builds the event anew from the error's type, its stack frames, the app's version and the trade's id. */
export function allowedEvent(event: ErrorEvent): ErrorEvent {
  const tradeId = event.tags?.tradeId;
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    release: event.release,
    tags: tradeId === undefined ? undefined : { tradeId },
    exception: {
      values: event.exception?.values?.map(({ type = '', stacktrace }) => ({
        type: CLASS_NAME.test(type) ? type : 'Error',
        stacktrace: { frames: stacktrace?.frames?.flatMap(allowedFrames) },
      })),
    },
  };
}
