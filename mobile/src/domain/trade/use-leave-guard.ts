import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { confirmDiscard } from '@/components';

/** Holds Back, the back gesture and a browser's Back until `mayLeave` says yes. */
export function useLeaveGuard(hasTyping: boolean, mayLeave: () => Promise<boolean> = confirmDiscard): void {
  const navigation = useNavigation();
  usePreventRemove(hasTyping, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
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
