import { View } from 'react-native';
import { OneLineText, Text, useTextWidth } from '@/components';
import { joinPhrases } from '@/domain/trade/phrases';
import type { Rung } from './rung';

/** With less room than this beside the name and price, the figure takes a line of its own. */
const NAME_WIDTH = 108;

/** Wrapping would break such a number between its digits, so it takes a line and shrinks to fit. */
const hasLongNumber = (phrase: string): boolean => /\S{11}/.test(phrase);

/** Wraps rather than clips, and is read as one phrase. */
export function RungLabel({ rung }: { rung: Rung }) {
  const { kind, title, price, details = [], figure, figureTone, testID } = rung;
  const flexBasis = useTextWidth()(NAME_WIDTH);
  const detail = joinPhrases(details.filter((phrase) => !hasLongNumber(phrase)));
  return (
    <View accessible testID={testID} className="py-1.5">
      <View className="flex-row flex-wrap items-start gap-x-2">
        <View className="shrink grow flex-row flex-wrap items-baseline gap-x-1.5" style={{ flexBasis }}>
          <Text variant="caption" tone="muted" className="shrink font-medium">
            {title}
          </Text>
          {price ? (
            <OneLineText variant="strong" tone={kind === 'initialStop' ? 'muted' : 'foreground'}>
              {price}
            </OneLineText>
          ) : null}
        </View>
        {figure ? (
          <OneLineText variant="strong" tone={figureTone} className="ml-auto">
            {figure}
          </OneLineText>
        ) : null}
      </View>
      {detail ? (
        <Text variant="caption" tone="muted" tabular>
          {detail}
        </Text>
      ) : null}
      {details.filter(hasLongNumber).map((phrase) => (
        <OneLineText key={phrase} variant="caption" tone="muted">
          {phrase}
        </OneLineText>
      ))}
    </View>
  );
}
