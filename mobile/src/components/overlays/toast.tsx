import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button } from '../controls/button';
import { Icon } from '../icon/icon';
import type { Action } from '../surfaces/banner';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import { Appear } from '../theme/motion';
import { useIsTopLayer } from './layers';

interface Toast {
  message: string;
  kind?: 'success' | 'error';
  /** Such as Undo. The toast goes when it is tapped. */
  action?: Action;
}

const READ_MS = 3500;
const ACT_MS = 8000;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
const useScreenDocks = create(() => ({ inFocus: 0 }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows a brief message in place of the last one. */
export function toast(content: Toast | string): void {
  const shown: Toast = typeof content === 'string' ? { message: content } : content;
  AccessibilityInfo.announceForAccessibility(shown.message);
  useToast.setState({ toast: shown });
  clearTimeout(timer);
  timer = setTimeout(dismissToast, shown.action || shown.kind === 'error' ? ACT_MS : READ_MS);
}

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

interface DockProps {
  isActive: boolean;
  /** Room left beneath the toast, for the tab bar or the home bar. */
  clearance?: number;
  className?: string;
}

/** A toast floats over nothing: it takes a strip of the layout, and the scrolling content ends above it. */
function ToastDock({ isActive, clearance = 0, className }: DockProps) {
  const shown = useToast((state) => (isActive ? state.toast : null));
  const act = () => {
    // A second tap can arrive before the toast has gone.
    if (useToast.getState().toast !== shown) return;
    dismissToast();
    shown?.action?.onPress();
  };
  return (
    <View role="status" pointerEvents="box-none">
      {shown && (
        <View className={cn('px-4 pt-1.5', className)} style={{ paddingBottom: clearance + 6 }}>
          <Appear key={shown.message}>
            <View
              testID="toast"
              className="min-h-11 flex-row flex-wrap items-center gap-x-2 rounded-card border border-line bg-raised px-3"
            >
              {shown.kind === 'error' ? (
                <Icon name="error" tone="loss" />
              ) : (
                <Icon name="success" tone="accent" />
              )}
              {/* Under large text the action drops to a line of its own, so that no word or price is broken. */}
              <Text className="min-w-0 shrink grow basis-[6.5rem] py-2 font-medium">{shown.message}</Text>
              {shown.action && (
                <Button
                  variant="plain"
                  size="small"
                  className="-mr-3 ml-auto px-3"
                  label={shown.action.label}
                  onPress={act}
                />
              )}
            </View>
          </Appear>
        </View>
      )}
    </View>
  );
}

export function ScreenToastDock({ clearance }: { clearance: number }) {
  const isFocused = useIsFocused();
  const isUncovered = useIsTopLayer(undefined);
  useEffect(() => {
    if (!isFocused) return;
    useScreenDocks.setState(({ inFocus }) => ({ inFocus: inFocus + 1 }));
    return () => useScreenDocks.setState(({ inFocus }) => ({ inFocus: inFocus - 1 }));
  }, [isFocused]);
  return (
    <ToastDock
      isActive={isFocused && isUncovered}
      clearance={clearance}
      className="border-t border-line bg-page"
    />
  );
}

export function SheetToastDock({ sheetId }: { sheetId: string }) {
  return <ToastDock isActive={useIsTopLayer(sheetId)} className="w-full max-w-column self-center" />;
}

/** For a screen with no dock of its own, such as the one that replaces a crash. */
export function FallbackToastDock() {
  const isNeeded = useScreenDocks(({ inFocus }) => inFocus === 0);
  const isUncovered = useIsTopLayer(undefined);
  return <ToastDock isActive={isNeeded && isUncovered} clearance={useSafeAreaInsets().bottom} />;
}
