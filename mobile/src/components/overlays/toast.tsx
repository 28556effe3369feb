import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button } from '../controls/button';
import { Icon } from '../icon/icon';
import type { Action } from '../surfaces/banner';
import { Text } from '../text/text';
import { Appear } from './appear';

interface Toast {
  message: string;
  kind?: 'success' | 'error';
  /** Such as Undo. The toast goes when it is tapped. */
  action?: Action;
}

const READ_MS = 3500;
const ACT_MS = 8000;
// Clears the tab bar and a pinned footer's button.
const LIFT = 92;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a brief message in place of the last one. */
export function toast(content: Toast | string): void {
  const shown = typeof content === 'string' ? { message: content } : content;
  AccessibilityInfo.announceForAccessibility(shown.message);
  useToast.setState({ toast: shown });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}

export function ToastHost({ atTop }: { atTop: boolean }) {
  const shown = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(dismissToast, shown.action || shown.kind === 'error' ? ACT_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  const act = () => {
    // A second tap can arrive before the toast has gone.
    if (useToast.getState().toast !== shown) return;
    dismissToast();
    shown?.action?.onPress();
  };
  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={atTop ? { top: insets.top + 12 } : { bottom: insets.bottom + LIFT }}
    >
      {shown && (
        <Appear key={shown.message} pointerEvents={shown.action ? 'auto' : 'none'}>
          <View
            testID="toast"
            className="min-h-12 max-w-120 flex-row items-center gap-2 rounded-3xl border border-line bg-raised px-4 shadow-lg"
          >
            {shown.kind === 'error' ? (
              <Icon name="error" tone="loss" />
            ) : (
              <Icon name="success" tone="accent" />
            )}
            <Text className="min-w-0 shrink py-3 font-medium">{shown.message}</Text>
            {shown.action && (
              <Button
                variant="plain"
                size="small"
                className="-mr-3 px-3"
                label={shown.action.label}
                onPress={act}
              />
            )}
          </View>
        </Appear>
      )}
    </View>
  );
}
