import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { Card, IconButton, SectionLabel, storeOrWarn } from '@/components';
import { definePreference, usePreference } from '@/storage/preferences';

export const isChartExpanded = definePreference('chart-expanded', z.boolean(), true);

/** As tall as the card's single line. */
export function ChartCardPlaceholder() {
  return <View className="h-13 rounded-card bg-card" />;
}

/** With no children it is a single line: the label, whatever is `beside` it, and the collapse button. */
export function ChartCard({ beside, children }: { beside?: ReactNode; children?: ReactNode }) {
  const { t } = useLingui();
  const isExpanded = usePreference(isChartExpanded);
  return (
    <Card testID="chart-section" className="gap-0 py-1">
      <View className="flex-row items-center">
        <SectionLabel action={beside} className="flex-1">{t`Chart`}</SectionLabel>
        <IconButton
          variant="plain"
          tone="muted"
          className="-mr-3"
          icon={isExpanded ? 'chevronUp' : 'chevronDown'}
          label={isExpanded ? t`Hide chart` : t`Show chart`}
          aria-expanded={isExpanded}
          onPress={() => storeOrWarn(() => isChartExpanded.set(!isExpanded))}
        />
      </View>
      {children ? <View className="gap-3 pb-3">{children}</View> : null}
    </Card>
  );
}
