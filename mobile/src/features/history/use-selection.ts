import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Null while rows open their trade instead. */
  ids: ReadonlySet<string> | null;
  set: (ids: Iterable<string> | null) => void;
  toggle: (id: string) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = ids !== null;
  // Android's Back ends a selection before it leaves the tab.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => listener.remove();
    }, [isSelecting]),
  );
  return {
    ids,
    set: (chosen) => setIds(chosen && new Set(chosen)),
    toggle: (id) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
  };
}
