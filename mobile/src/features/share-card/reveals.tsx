import type { CardContent, Deduction } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Card, Divider, Icon, Text, type IconName, type Tone } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { wordDeduction, wordShown } from './reveal-wording';

function Point({ icon, tone, title, lines }: { icon: IconName; tone: Tone; title: string; lines: string[] }) {
  return (
    <View accessible className="flex-row gap-3">
      <Icon name={icon} size={20} tone={tone} />
      <View className="flex-1 gap-1">
        <Text variant="strong">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" tone={tone === 'warning' ? 'foreground' : 'muted'}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

export interface RevealsProps {
  content: CardContent;
  deductions: Deduction[];
  /** That of the amounts in the deductions. */
  currency: string;
}

export function Reveals({ content, deductions, currency }: RevealsProps) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Card label={t`What this reveals`} testID="reveals">
      <View>
        {deductions.length > 0 ? (
          <Point
            icon="warning"
            tone="warning"
            title={t`A viewer can work out more`}
            lines={deductions.map((deduction) => wordDeduction(deduction, currency, format))}
          />
        ) : (
          <Point
            icon="shield"
            tone="gain"
            title={t`Your size stays private`}
            lines={[t`Nothing here shows how much you traded or risked.`]}
          />
        )}
      </View>
      <Divider />
      <Point icon="eye" tone="muted" title={t`On the card`} lines={[wordShown(content)]} />
      <Point
        icon="lock"
        tone="muted"
        title={t`Never on a card`}
        lines={[t`Account size, risk, notes, setups, tags, dates, exchange rates or a price chart.`]}
      />
    </Card>
  );
}
