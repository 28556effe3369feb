import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../controls/button';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon-names';
import { Text } from '../text/text';

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  /** A picture in place of the icon. */
  art?: ReactNode;
  action?: ButtonProps;
}

export function EmptyState({ title, message, icon, art, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-5 px-4 py-10">
      {art}
      {icon && (
        <View className="size-16 items-center justify-center rounded-full bg-accent-soft">
          <Icon name={icon} size={28} tone="accent" />
        </View>
      )}
      <View className="w-full max-w-80 gap-1.5">
        <Text variant="title" role="heading" aria-level={2} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button className="max-w-full px-7" {...action} />}
    </View>
  );
}
