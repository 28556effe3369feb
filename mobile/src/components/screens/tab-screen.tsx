import type { FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import { OneLineText } from '../text/one-line-text';
import { ScreenToastDock } from '../overlays/toast';
import { Appear } from '../theme/motion';
import { HEADER_TITLE, HeaderBar } from './header-bar';
import { LongList } from './long-list';
import { Page } from './page';
import { useTabBarTop } from './tab-bar';

const LARGE_TITLE_HEIGHT = 40;

interface TabRootProps {
  title: string;
  /** Round buttons at the top left and the top right. */
  leading?: ReactNode;
  actions?: ReactNode;
  testID?: string;
}

type Scrolling = Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps' | 'contentContainerStyle'
>;

/** The large title scrolls away with the content, and a small one takes over in the bar. */
function TabRoot({
  title,
  leading,
  actions,
  testID,
  children,
}: TabRootProps & { children: (scrolling: Scrolling) => ReactNode }) {
  const [titleGone, setTitleGone] = useState(false);
  const tabBarTop = useTabBarTop();
  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    setTitleGone(event.nativeEvent.contentOffset.y > LARGE_TITLE_HEIGHT);
  return (
    <Page testID={testID}>
      <HeaderBar leading={leading} actions={actions}>
        {titleGone && (
          <Appear>
            <OneLineText aria-hidden {...HEADER_TITLE}>
              {title}
            </OneLineText>
          </Appear>
        )}
      </HeaderBar>
      {children({
        onScroll,
        scrollEventThrottle: 32,
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: { paddingHorizontal: 16, paddingBottom: tabBarTop + 24 },
      })}
      <ScreenToastDock clearance={tabBarTop} />
    </Page>
  );
}

function UnderTitle({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-4">
      <OneLineText variant="display" role="heading" aria-level={1} className="-mb-1">
        {title}
      </OneLineText>
      {children}
    </View>
  );
}

/** A tab's root, with its children 16 apart in a scroll view that clears the tab bar. */
export function TabScreen({ children, ...root }: TabRootProps & { children: ReactNode }) {
  return (
    <TabRoot {...root}>
      {(scrolling) => (
        <ScrollView automaticallyAdjustKeyboardInsets {...scrolling}>
          <UnderTitle title={root.title}>{children}</UnderTitle>
        </ScrollView>
      )}
    </TabRoot>
  );
}

type TabListProps<Item> = TabRootProps &
  Omit<FlashListProps<Item>, 'ListHeaderComponent' | 'ListEmptyComponent'> & {
    /** Under the title, such as filters. */
    header?: ReactNode;
    /** Under the header while there are no rows. */
    empty?: ReactNode;
  };

export function RowGap() {
  return <View className="h-3" />;
}

/** A tab's root for a long list, with its rows 12 apart. Other props go to FlashList. */
export function TabList<Item>(props: TabListProps<Item>) {
  // A list measures every row as it renders. Under another screen that waits, or it would delay each tap there.
  const deferred = useDeferredValue(props);
  const shown = useIsFocused() ? props : deferred;
  return <TitledList {...shown} />;
}

function TitledList<Item>({ title, leading, actions, testID, header, empty, ...list }: TabListProps<Item>) {
  return (
    <TabRoot {...{ title, leading, actions, testID }}>
      {(scrolling) => (
        <LongList
          ItemSeparatorComponent={RowGap}
          ListHeaderComponent={
            <View className="pb-3">
              <UnderTitle title={title}>{header}</UnderTitle>
            </View>
          }
          ListEmptyComponent={<>{empty}</>}
          {...scrolling}
          {...list}
        />
      )}
    </TabRoot>
  );
}
