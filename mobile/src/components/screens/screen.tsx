import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/platform/keyboard';
import { IconButton } from '../controls/icon-button';
import { ScreenToastDock } from '../overlays/toast';
import { Text } from '../text/text';
import { HEADER_TITLE, HeaderBar } from './header-bar';
import { Page } from './page';

/** Goes back, or to `fallback` where there is nothing behind, as after a reload or a deep link. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** What a screen's `scrollRef` holds. In a browser it has only a `ScrollView`'s methods. */
export type ScreenScroll = KeyboardAwareScrollViewRef;

interface ScreenProps {
  title: string;
  /** Up to two round buttons at the top right. */
  actions?: ReactNode;
  /** Replaces `goBack()`. */
  onBack?: () => unknown;
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** False for content that brings its own list, which then gets an unpadded box. */
  scroll?: boolean;
  scrollRef?: Ref<ScreenScroll>;
  testID?: string;
  /** Laid out 16 apart. */
  children: ReactNode;
}

/** A pushed screen: back button, small title, and content that scrolls clear of the keyboard. */
export function Screen({
  title,
  actions,
  onBack,
  footer,
  scroll = true,
  scrollRef,
  testID,
  children,
}: ScreenProps) {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Page testID={testID}>
      <HeaderBar
        leading={<IconButton icon="back" label={t`Back`} onPress={onBack ?? (() => goBack())} />}
        hasOneLeading
        actions={actions}
      >
        <Text role="heading" aria-level={1} {...HEADER_TITLE}>
          {title}
        </Text>
      </HeaderBar>
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          // Leaves room under the focused field for its error.
          bottomOffset={Math.max(0, footerHeight - bottom) + 56}
          // A browser's keyboard must be able to scroll a page that has nothing to focus.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
          style={{ flex: 1 }}
        >
          <View className="gap-4 px-4 pt-2" style={{ paddingBottom: 24 + (footer ? 0 : bottom) }}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      <KeyboardStickyView
        offset={{ opened: bottom }}
        // Only a phone's keyboard needs the height, and in a browser it would cost a second render.
        onLayout={
          Platform.OS === 'web' ? undefined : (event) => setFooterHeight(event.nativeEvent.layout.height)
        }
      >
        <ScreenToastDock clearance={footer ? 0 : bottom} />
        {footer ? (
          <View
            className="gap-2 border-t border-line bg-page px-4 pt-3"
            style={{ paddingBottom: bottom + 12 }}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardStickyView>
    </Page>
  );
}
