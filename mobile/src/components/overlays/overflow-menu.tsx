import { useLingui } from '@lingui/react/macro';
import * as DropdownMenu from '@rn-primitives/dropdown-menu';
import { createContext, use, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import { Appear } from '../theme/motion';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  /** Red and set apart. List it last. */
  destructive?: boolean;
  testID?: string;
}

const isBrowser = Platform.OS === 'web';
// The header above the menu, and a margin beneath it.
const HEIGHT_AROUND = 80;

type Items = readonly (MenuItem | false | null | undefined)[];

// Items change with each render of their screen. Through this they redraw the rows, and not the library's wrappers.
const ItemsContext = createContext<Items>([]);

/** The "…" button of a header and the menu that drops from it. Falsy items are left out. */
export function OverflowMenu({ items, label }: { items: Items; label?: string }) {
  return (
    <ItemsContext value={items}>
      <Menu label={label} />
    </ItemsContext>
  );
}

function Menu({ label }: { label?: string }) {
  const { t } = useLingui();
  const trigger = useRef<DropdownMenu.TriggerRef>(null);
  return (
    <DropdownMenu.Root>
      <DropdownMenu.Trigger ref={trigger} asChild>
        <IconButton
          icon="more"
          label={label ?? t`More actions`}
          // In a browser the library opens on the way down, where a double tap's second half would close it again.
          onPointerDown={(event) => isBrowser && event.preventDefault()}
          onPress={() => isBrowser && trigger.current?.open()}
        />
      </DropdownMenu.Trigger>
      <Dropped />
    </DropdownMenu.Root>
  );
}

function Dropped() {
  const items = use(ItemsContext);
  const chosen = useRef<MenuItem>(null);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const room = {
    maxWidth: window.width - 32,
    maxHeight: window.height - insets.top - insets.bottom - HEIGHT_AROUND,
  };

  // In a browser an item runs once the menu has gone. A dialog that opened sooner would take the menu's lock on the
  // page for the normal state, and restore it on closing, which leaves the page deaf to taps.
  const choose = (item: MenuItem) => (isBrowser ? (chosen.current = item) : item.onPress());
  const runChosen = () => {
    chosen.current?.onPress();
    chosen.current = null;
  };
  const rows = items
    .filter((item): item is MenuItem => Boolean(item))
    .map((item, index) => (
      <DropdownMenu.Item key={item.label} asChild textValue={item.label} onPress={() => choose(item)}>
        <Touchable
          role="menuitem"
          testID={item.testID}
          className={cn(
            'min-h-12 flex-row items-center gap-3 px-4 py-2 web:outline-none web:focus:bg-fill',
            item.destructive && index > 0 && 'border-t border-line',
          )}
        >
          <Icon name={item.icon} tone={item.destructive ? 'loss' : 'foreground'} />
          <Text tone={item.destructive ? 'loss' : 'foreground'} className="shrink">
            {item.label}
          </Text>
        </Touchable>
      </DropdownMenu.Item>
    ));
  const content = (
    <DropdownMenu.Content
      align="end"
      sideOffset={6}
      insets={{ top: insets.top, bottom: insets.bottom, left: 16, right: 16 }}
      onCloseAutoFocus={runChosen}
      tabIndex={-1}
    >
      <Appear>
        <View className="min-w-56 rounded-group border border-line bg-raised shadow-lg" style={room}>
          <ScrollView bounces={false} className="rounded-group">
            {rows}
          </ScrollView>
        </View>
      </Appear>
    </DropdownMenu.Content>
  );
  return (
    <DropdownMenu.Portal>
      {isBrowser ? (
        content
      ) : (
        <DropdownMenu.Overlay asChild>
          <Touchable role={undefined} className="active:opacity-100" style={StyleSheet.absoluteFill}>
            {content}
          </Touchable>
        </DropdownMenu.Overlay>
      )}
    </DropdownMenu.Portal>
  );
}
