import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, type IconName, Text, cn } from '@/components';

interface TitledCardProps {
  title: string;
  icon: IconName;
  caption?: string;
  className?: string;
  testID?: string;
  children: ReactNode;
}

export function TitledCard({ title, icon, caption, className, testID, children }: TitledCardProps) {
  return (
    <Card testID={testID} className={cn('gap-2', className)}>
      <View className="flex-row items-center gap-2.5">
        <View className="size-8 items-center justify-center rounded-tile bg-accent-soft">
          <Icon name={icon} size={18} tone="accent" />
        </View>
        <View className="flex-1">
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" tone="muted" tabular>
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}
