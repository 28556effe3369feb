import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Touchable, useSingleFlight } from '../controls/touchable';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { OneLineText } from '../text/one-line-text';
import { Text } from '../text/text';
import { useColors } from '../theme/use-colors';
import { Divider, SectionLabel } from './card';

interface GroupProps {
  label?: string;
  footnote?: string;
  /** Rows, with a hairline drawn between each pair. */
  children: ReactNode;
}

export function Group({ label, footnote, children }: GroupProps) {
  return (
    <View className="gap-2">
      {label ? <SectionLabel className="px-4 pt-1">{label}</SectionLabel> : null}
      <View className="overflow-hidden rounded-group bg-card">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider className="ml-4" />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <Text variant="caption" tone="muted" className="px-4">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

interface GroupRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** If this returns a promise, the row is busy and ignores taps until it settles. */
  onPress?: () => unknown;
  destructive?: boolean;
  disabled?: boolean;
  /** Replaces the chevron that a pressable row ends with. */
  trailing?: ReactNode;
  testID?: string;
}

export function GroupRow({
  label,
  description,
  value,
  icon,
  onPress,
  destructive = false,
  disabled,
  trailing,
  testID,
}: GroupRowProps) {
  const { run, pending, isSlow } = useSingleFlight(onPress);
  const { muted } = useColors();
  const box = 'min-h-13 flex-row items-center gap-3 px-4 py-2.5';
  const chevron = onPress && !destructive && <Icon name="chevronRight" size={18} tone="muted" />;
  const content = (
    <>
      {icon && <Icon name={icon} tone={destructive ? 'loss' : 'accent'} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text tone={destructive ? 'loss' : 'foreground'} className="shrink">
            {label}
          </Text>
          {value ? <OneLineText tone="muted">{value}</OneLineText> : null}
        </View>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {isSlow ? <ActivityIndicator aria-hidden color={muted} /> : (trailing ?? chevron)}
    </>
  );
  return onPress ? (
    <Touchable onPress={run} aria-busy={pending} disabled={disabled} testID={testID} className={box}>
      {content}
    </Touchable>
  ) : (
    <View accessible={!trailing} testID={testID} className={box}>
      {content}
    </View>
  );
}
