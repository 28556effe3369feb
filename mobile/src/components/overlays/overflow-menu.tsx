import { useLingui } from '@lingui/react/macro';
import { Portal } from '@rn-primitives/portal';
import { useEffect, useId, useRef, useState } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import { Appear } from './appear';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  /** Red and set apart. List it last. */
  destructive?: boolean;
  testID?: string;
}

/** The "…" button of a header and the menu that drops from it. Falsy items are left out. */
export function OverflowMenu({
  items,
  label,
}: {
  items: readonly (MenuItem | false | null | undefined)[];
  label?: string;
}) {
  const { t } = useLingui();
  const id = useId();
  const button = useRef<View>(null);
  const window = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const [corner, setCorner] = useState({ top: 60, right: 16 });
  const name = label ?? t`More actions`;

  const show = () => {
    button.current?.measureInWindow((x, y, width, height) =>
      setCorner({ top: y + height + 6, right: window.width - x - width }),
    );
    setOpen(true);
  };
  const close = () => {
    setOpen(false);
    if (Platform.OS === 'web') button.current?.focus();
  };
  return (
    <>
      <IconButton
        ref={button}
        icon="more"
        label={name}
        aria-haspopup="menu"
        aria-expanded={open}
        onPress={show}
      />
      {open && (
        <Portal name={id}>
          <Menu
            name={name}
            items={items.filter((item): item is MenuItem => Boolean(item))}
            corner={corner}
            onClose={close}
          />
        </Portal>
      )}
    </>
  );
}

interface MenuProps {
  name: string;
  items: MenuItem[];
  corner: { top: number; right: number };
  onClose: () => void;
}

function Menu({ name, items, corner, onClose }: MenuProps) {
  const first = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => back.remove();
    }
    first.current?.focus();
    const onKey = (event: KeyboardEvent) => event.key === 'Escape' && onClose();
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [onClose]);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} className="absolute inset-0">
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        className="flex-1"
      />
      <Appear style={{ position: 'absolute', maxWidth: '85%', ...corner }}>
        <View
          role="menu"
          aria-label={name}
          className="min-w-56 rounded-group border border-line bg-raised py-1 shadow-lg"
        >
          {items.map((item, index) => (
            <Touchable
              key={item.label}
              ref={index === 0 ? first : undefined}
              role="menuitem"
              aria-label={item.label}
              testID={item.testID}
              onPress={() => {
                onClose();
                item.onPress();
              }}
              className={cn(
                'min-h-12 flex-row items-center gap-3 px-4 py-2',
                item.destructive && index > 0 && 'border-t border-line',
              )}
            >
              <Icon name={item.icon} tone={item.destructive ? 'loss' : 'foreground'} />
              <Text tone={item.destructive ? 'loss' : 'foreground'} className="shrink">
                {item.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </Appear>
    </View>
  );
}
