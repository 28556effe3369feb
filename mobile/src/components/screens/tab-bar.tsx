import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { OneLineText } from '../text/one-line-text';
import { useColors } from '../theme/use-colors';
import { Glide } from '../theme/motion';

const HEIGHT = 64;

function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** How far up the screen the floating bar reaches. */
export function useTabBarTop(): number {
  return useTabBarLift() + HEIGHT;
}

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
}

interface TabBarProps {
  tabs: readonly Tab[];
  current: string | undefined;
  onSelect: (name: string) => void;
}

/** Content fades into the page as it passes under the bar, so that none peeks out around it. */
function EdgeFade({ height }: { height: number }) {
  const { page } = useColors();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-0" style={{ height }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tab-bar-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={page} stopOpacity={0} />
            <Stop offset="0.7" stopColor={page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tab-bar-fade)" />
      </Svg>
    </View>
  );
}

/** The floating capsule. */
export function TabBar({ tabs, current, onSelect }: TabBarProps) {
  const bottom = useTabBarLift();
  const share = 100 / tabs.length;
  const currentAt = tabs.findIndex((tab) => tab.name === current);
  return (
    <>
      <EdgeFade height={bottom + HEIGHT + 8} />
      <View
        className="absolute inset-x-3 rounded-full border border-line bg-raised p-1 shadow-lg"
        style={{ bottom }}
      >
        <View role="tablist" className="flex-row">
          <Glide
            style={{
              position: 'absolute',
              height: '100%',
              width: `${share}%`,
              left: `${currentAt * share}%`,
            }}
          >
            <View className="flex-1 rounded-full bg-accent-soft" />
          </Glide>
          {tabs.map(({ name, label, icon }, index) => {
            const tone = index === currentAt ? 'accent' : 'foreground';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={label}
                aria-selected={index === currentAt}
                onPress={() => onSelect(name)}
                className="h-13.5 flex-1 items-center justify-center rounded-full px-0.5"
              >
                <Icon name={icon} size={23} tone={tone} />
                <OneLineText
                  variant="label"
                  tone={tone}
                  maxFontSizeMultiplier={1.2}
                  className="text-[11px] leading-4 normal-case tracking-tight"
                >
                  {label}
                </OneLineText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}
