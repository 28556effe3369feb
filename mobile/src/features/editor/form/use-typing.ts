import { useEffect, useRef, useState } from 'react';
import type { InputName } from './faults';

const PAUSE_MS = 1000;
// Longer than a tap, so that a message appearing does not move a button from under the finger.
const AFTER_LEAVING_MS = 250;
/** On the way to 0.00001234. */
const ONLY_ZEROS = /^[0.,]*$/;

/** The input that the user is in the middle of, whose messages wait until they pause or leave it. */
export function useTyping() {
  const [typing, setTyping] = useState<InputName | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const settleIn = (ms: number) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setTyping(null), ms);
  };
  const typingEvents = {
    typed: (name: InputName, text: string) => {
      setTyping(name);
      if (ONLY_ZEROS.test(text)) clearTimeout(timer.current);
      else settleIn(PAUSE_MS);
    },
    left: () => settleIn(AFTER_LEAVING_MS),
    finished: () => setTyping(null),
  };
  return { typing, typingEvents };
}
