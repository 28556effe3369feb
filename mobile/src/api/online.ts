import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

/** Starts following the connection, and whether the app is in the foreground. */
export function watchConnection(): void {
  // Left to itself, netinfo polls a third party's address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );

  if (Platform.OS === 'web') {
    // Where a browser has `navigator.connection`, netinfo listens only to that, which can miss these.
    for (const event of ['online', 'offline']) window.addEventListener(event, () => void NetInfo.refresh());
  }

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription?.remove();
  });
}

export const isOnline = (): boolean => onlineManager.isOnline();

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
