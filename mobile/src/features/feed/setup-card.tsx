import { type PublicSetup, formatPriceAmong } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, Card, Chip, OneLineText, Text, type Tone, Touchable } from '@/components';
import { ASSET_CLASS_NAMES, DirectionChip, StateChip } from '@/domain/trade/trade-chips';
import { useFormat } from '@/i18n/use-format';
import { Avatar } from './avatar';
import { cloneSetup } from './clone';

/** On a trader's own profile the author goes without saying. */
export function SetupCard({ setup, showsAuthor }: { setup: PublicSetup; showsAuthor: boolean }) {
  const { t } = useLingui();
  const format = useFormat();
  const { ticker, authorHandle: handle } = setup;
  const updated = format.date(setup.updatedAt);
  // A setup carries no currency.
  const prices = [setup.entry, setup.stop, ...setup.targets.map((target) => target.price)];
  const price = (value: string) => formatPriceAmong(value, prices, format.locale);
  return (
    <Card testID="setup-card" className="pb-3">
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
        <Text variant="title" className="mr-0.5 shrink">
          {ticker}
        </Text>
        <DirectionChip direction={setup.direction} />
        <Chip label={t(ASSET_CLASS_NAMES[setup.assetClass])} />
        <View className="grow items-end">
          <StateChip state={setup.state} />
        </View>
      </View>
      <View className="gap-1.5">
        <Level label={t`Entry`} price={price(setup.entry)} />
        <Level label={t`Stop`} price={price(setup.stop)} tone="loss" />
        {setup.targets.map((target, index) => {
          const place = index + 1;
          const weight = format.percent(target.weightPct);
          return (
            <Level
              key={place}
              label={t`Target ${place} · ${weight}`}
              price={price(target.price)}
              tone="gain"
              isHit={target.hit}
            />
          );
        })}
      </View>
      <View className="flex-row items-center justify-between gap-x-3 border-t border-line pt-3">
        {showsAuthor ? (
          <Touchable
            accessibilityHint={t`Opens this trader’s profile`}
            onPress={() => router.push(`/trader/${encodeURIComponent(handle)}`)}
            className="min-h-11 shrink flex-row items-center gap-2.5"
          >
            <Avatar handle={handle} />
            <View className="shrink">
              <Text variant="strong" numberOfLines={1}>{`@${handle}`}</Text>
              <Text variant="caption" tone="muted">
                {updated}
              </Text>
            </View>
          </Touchable>
        ) : (
          <Text variant="caption" tone="muted" className="shrink">
            {updated}
          </Text>
        )}
        <Button variant="tinted" size="small" label={t`Clone`} onPress={() => cloneSetup(setup, format)} />
      </View>
    </Card>
  );
}

function Level({
  label,
  price,
  tone,
  isHit,
}: {
  label: string;
  price: string;
  tone?: Tone;
  isHit?: boolean;
}) {
  const { t } = useLingui();
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-1.5">
      <Text tone="muted" tabular className="shrink">
        {label}
      </Text>
      {isHit && <Chip label={t`Hit`} icon="check" tone="gain" />}
      <View className="max-w-full grow items-end">
        <OneLineText tone={tone} className="font-medium">
          {price}
        </OneLineText>
      </View>
    </View>
  );
}
