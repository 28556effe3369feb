import { useLingui } from '@lingui/react/macro';
import { useEffect, useId, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { acceptTap } from '@/platform/double-tap';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { IconButton } from '../controls/icon-button';
import { Text } from '../text/text';
import { useReducedMotion } from '../theme/motion';
import { confirmDiscard } from './confirm-discard';
import { cancelDialog, DialogHost } from './dialog';
import { layers, useIsPresented } from './layers';
import { TypingContext } from './sheet-typing';
import { SheetToastDock } from './toast';

const SLIDE_MS = 220;
const DISMISS_DRAG = 90;
const useNativeDriver = Platform.OS !== 'web';

export interface SheetProps {
  open: boolean;
  /** The user asked to leave: by the close button, the backdrop, a drag, Back or Escape. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** A line of help above the content, which scrolls with it. */
  intro?: string;
  /** Holds typed input, so leaving asks first. A form inside can say so with `useSheetTyping`. */
  dirty?: boolean;
  /** Stays in view beneath the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that brings its own list, which then gets a tall, unpadded box. */
  scroll?: boolean;
  testID?: string;
  /** Mounted only while the sheet is on screen, 16 apart. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content, up to the screen. */
export function Sheet(props: SheetProps) {
  const id = useId();
  const { open } = props;
  useEffect(() => {
    if (open) layers.enter(id);
    else layers.leave(id);
    const gone = open ? undefined : setTimeout(() => layers.remove(id), SLIDE_MS);
    return () => clearTimeout(gone);
  }, [id, open]);
  useEffect(() => () => layers.remove(id), [id]);
  return useIsPresented(id) ? <PresentedSheet id={id} {...props} /> : null;
}

function PresentedSheet({
  id,
  open,
  onClose,
  title,
  subtitle,
  intro,
  dirty = false,
  footer,
  scroll = true,
  testID,
  children,
}: SheetProps & { id: string }) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : SLIDE_MS;
  const [drop] = useState(() => new Animated.Value(height));
  const [hasTyping, setHasTyping] = useState(false);
  const content = <TypingContext value={setHasTyping}>{children}</TypingContext>;

  useEffect(() => {
    const easing = open ? Easing.out(Easing.cubic) : Easing.in(Easing.quad);
    Animated.timing(drop, { toValue: open ? 0 : height, duration, easing, useNativeDriver }).start();
  }, [drop, duration, height, open]);

  const askToClose = async () => {
    if (cancelDialog()) return;
    if (!(dirty || hasTyping) || (await confirmDiscard())) onClose();
  };
  const settle = () => Animated.timing(drop, { toValue: 0, duration, useNativeDriver }).start();
  const drag = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => drop.setValue(Math.max(0, dy)),
    onPanResponderTerminate: settle,
    onPanResponderRelease: (_, { dy }) => {
      settle();
      if (dy > DISMISS_DRAG) void askToClose();
    },
  });

  // The library's own mask and handle close it unasked, and its height is fixed, so it gets a clear
  // full-screen container and the panel is drawn inside that.
  return (
    <RBSheet
      customStyles={{ wrapper: styles.clear, container: styles.container }}
      customAvoidingViewProps={{ enabled: false, behavior: undefined }}
      customModalProps={{
        visible: true,
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: () => void askToClose(),
      }}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { opacity: drop.interpolate({ inputRange: [0, height], outputRange: [1, 0] }) },
        ]}
      >
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => open && acceptTap(event) && void askToClose()}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        // A sheet on its way out takes no more taps, so it submits once.
        pointerEvents={open ? 'box-none' : 'none'}
        style={[styles.stage, { paddingTop: insets.top + 24 }]}
      >
        <SheetToastDock sheetId={id} />
        <Animated.View style={[styles.panel, !scroll && styles.tall, { transform: [{ translateY: drop }] }]}>
          <View
            testID={testID}
            onAccessibilityEscape={() => void askToClose()}
            className="w-full max-w-column shrink grow self-center rounded-t-3xl bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="absolute top-2 h-1 w-9 self-center rounded-full bg-line" />
            <View className="flex-row items-start gap-3 pr-3">
              <View
                className="flex-1 gap-0.5 pb-3 pl-5 pt-6 web:touch-none web:select-none"
                {...drag.panHandlers}
              >
                <Text variant="title" role="heading" aria-level={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" tone="muted" tabular>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton
                icon="close"
                variant="plain"
                tone="muted"
                className="mt-3"
                label={t`Dismiss`}
                onPress={askToClose}
              />
            </View>
            {scroll ? (
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-4 pb-4 pt-1"
              >
                {intro ? (
                  <Text variant="caption" tone="muted" className="-mt-1 px-1">
                    {intro}
                  </Text>
                ) : null}
                {content}
              </ScrollView>
            ) : (
              <View className="flex-1">{content}</View>
            )}
            {footer ? <View className="gap-2 px-4 pb-4 pt-1">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <DialogHost sheetId={id} />
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  clear: { backgroundColor: 'transparent' },
  container: { height: '100%', backgroundColor: 'transparent' },
  stage: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1 },
  tall: { flexGrow: 1 },
});
