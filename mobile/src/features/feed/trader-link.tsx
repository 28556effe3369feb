import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Text, Touchable } from '@/components';
import { Avatar } from './avatar';
import { type TraderName, openTrader } from './queries';

export function TraderLink({ trader, caption }: { trader: Required<TraderName>; caption?: string }) {
  const { t } = useLingui();
  return (
    <Touchable
      accessibilityHint={t`Opens this trader’s profile`}
      onPress={() => openTrader(trader)}
      className="min-h-11 shrink grow basis-[8rem] flex-row items-center gap-2.5"
    >
      <Avatar handle={trader.handle} />
      <View className="shrink">
        <Text variant="strong" numberOfLines={1}>{`@${trader.handle}`}</Text>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
