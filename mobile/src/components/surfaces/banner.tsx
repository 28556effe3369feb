import { View } from 'react-native';
import { Button } from '../controls/button';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { Text } from '../text/text';
import { cn } from '../theme/cn';
import { TONE_WASH, type Tone } from '../theme/tone';

const KINDS = {
  neutral: { tone: 'muted', icon: 'info' },
  info: { tone: 'accent', icon: 'info' },
  success: { tone: 'gain', icon: 'success' },
  warning: { tone: 'warning', icon: 'warning' },
  error: { tone: 'loss', icon: 'error' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

export interface Action {
  label: string;
  onPress: () => unknown;
}

export interface BannerProps {
  message: string;
  title?: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  action?: Action;
  testID?: string;
}

/** An inline notice, for a page, a card or a sheet. An error is announced when it appears. */
export function Banner({ message, title, kind = 'info', icon, action, testID }: BannerProps) {
  const { tone, icon: kindIcon } = KINDS[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      aria-live="polite"
      testID={testID}
      className={cn('flex-row gap-2.5 rounded-card p-3', TONE_WASH[tone])}
    >
      <Icon name={icon ?? kindIcon} size={18} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="caption" className="font-semibold">
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
        {action && (
          <Button
            variant="plain"
            size="small"
            className="-mb-2.5 -mt-1 max-w-full self-start px-0"
            {...action}
          />
        )}
      </View>
    </View>
  );
}
