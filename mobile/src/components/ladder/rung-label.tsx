import { View } from 'react-native';
import { FitText } from '../text/fit-text';
import { Text } from '../text/text';
import { useTextWidth } from '../text/use-text-width';
import type { Rung } from './rung';

/** With less room than this beside the name and price, the figure takes a line of its own. */
const NAME_WIDTH = 108;

/** Wraps rather than clips, and is read as one phrase. */
export function RungLabel({ rung }: { rung: Rung }) {
  const { kind, title, price, details = [], figure, figureTone, testID } = rung;
  const flexBasis = useTextWidth()(NAME_WIDTH);
  const detail = details.map((part) => part.replace(/ /g, '\u00a0')).join('\u00a0· ');
  return (
    <View accessible testID={testID} className="py-1.5">
      <View className="flex-row flex-wrap items-start gap-x-2">
        <View className="shrink grow flex-row flex-wrap items-baseline gap-x-1.5" style={{ flexBasis }}>
          <Text variant="caption" tone="muted" className="shrink font-medium">
            {title}
          </Text>
          {price ? (
            <FitText variant="strong" tone={kind === 'initialStop' ? 'muted' : 'foreground'}>
              {price}
            </FitText>
          ) : null}
        </View>
        {figure ? (
          <FitText variant="strong" tone={figureTone} className="ml-auto">
            {figure}
          </FitText>
        ) : null}
      </View>
      {detail ? (
        <Text variant="caption" tone="muted" tabular>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
