import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { confirmDiscard } from '@/components';
import { holdBrowserBack } from '@/platform/browser-back';

/** Holds Back, the back gesture and a browser's Back until `mayLeave` says yes. */
export function useLeaveGuard(hasTyping: boolean, mayLeave: () => Promise<boolean> = confirmDiscard): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // Both guards may meet one Back, and the user is asked once.
  const wasAllowed = useRef(false);
  const ask = async () => (wasAllowed.current = wasAllowed.current || (await mayLeave()));
  usePreventRemove(hasTyping, async ({ data }) => {
    if (await ask()) navigation.dispatch(data.action);
  });
  const onBrowserBack = useEffectEvent(ask);
  useEffect(
    () => (hasTyping && isFocused ? holdBrowserBack(() => onBrowserBack()) : undefined),
    [hasTyping, isFocused],
  );
}

/** Guards a screen's typing until the function that it returns is called, and then leaves. */
export function useLeaveWhenSaved(hasTyping: boolean, leave: () => void): () => void {
  const [isSaved, setSaved] = useState(false);
  useLeaveGuard(hasTyping && !isSaved);
  // Leaving at once would meet the guard, which stands until the next render.
  const onSaved = useEffectEvent(leave);
  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved]);
  return () => setSaved(true);
}
