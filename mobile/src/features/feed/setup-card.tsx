import { type PublicSetup, formatPriceAmong } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Button, Card, Chip, Text, type Tone } from '@/components';
import { LadderStrip } from '@/domain/ladder/ladder-strip';
import { ASSET_CLASS_NAMES, DirectionChip, StateChip } from '@/domain/trade/trade-chips';
import { useFormat } from '@/i18n/use-format';
import { cloneSetup } from './clone';
import { TraderLink } from './trader-link';

/** On a trader's own profile the author goes without saying. */
export function SetupCard({ setup, showsAuthor }: { setup: PublicSetup; showsAuthor: boolean }) {
  const { t } = useLingui();
  const format = useFormat();
  const { direction, entry, stop, targets, priceCurrency } = setup;
  const updated = format.date(setup.updatedAt);
  const prices = [entry, stop, ...targets.map((target) => target.price)];
  const price = (value: string) => formatPriceAmong(value, prices, format.locale);
  const ratio = format.ratio(setup.plannedRR);
  return (
    <Card testID="setup-card" className="pb-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text variant="title" className="mr-0.5 shrink">
            {setup.ticker}
          </Text>
          <DirectionChip direction={direction} />
          <Chip label={t(ASSET_CLASS_NAMES[setup.assetClass])} />
          <View className="grow items-end">
            <StateChip state={setup.state} />
          </View>
        </View>
        <Text variant="caption" tone="muted" tabular>
          {t`Planned R:R ${ratio} · Prices in ${priceCurrency}`}
        </Text>
      </View>
      <LadderStrip {...{ direction, entry, stop, targets }} />
      <View className="flex-row flex-wrap gap-x-5 gap-y-2">
        <Level label={t`Entry`} price={price(entry)} />
        <Level label={t`Stop`} price={price(stop)} tone="loss" />
        {targets.map((target, index) => {
          const place = index + 1;
          const weight = format.percent(target.weightPct);
          const label = target.hit ? t`T${place} · ${weight} · Hit` : t`T${place} · ${weight}`;
          return <Level key={place} label={label} price={price(target.price)} tone="gain" />;
        })}
      </View>
      <View className="flex-row items-center justify-between gap-x-3 border-t border-line pt-3">
        {showsAuthor ? (
          <TraderLink trader={{ id: setup.authorId, handle: setup.authorHandle }} caption={updated} />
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

function Level({ label, price, tone }: { label: string; price: string; tone?: Tone }) {
  return (
    <View accessible className="max-w-full">
      <Text variant="caption" tone="muted" tabular>
        {label}
      </Text>
      <Text variant="strong" tone={tone} tabular>
        {price}
      </Text>
    </View>
  );
}
