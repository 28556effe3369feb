import { type PublicSetup, formatPriceAmong } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '@/components';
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
  const assetClass = t(ASSET_CLASS_NAMES[setup.assetClass]);
  return (
    <Card testID="setup-card" className="pb-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text variant="title" className="mr-0.5 max-w-full">
            {setup.ticker}
          </Text>
          <DirectionChip direction={direction} />
          <StateChip state={setup.state} />
        </View>
        <Text variant="caption" tone="muted">
          {t`${assetClass} · Prices in ${priceCurrency}`}
        </Text>
      </View>
      <LadderStrip {...{ direction, entry, stop, targets }} />
      <View className="flex-row flex-wrap gap-y-2">
        <Figure label={t`Entry`} value={price(entry)} />
        <Figure label={t`Stop`} value={price(stop)} />
        <Figure label={t`Planned R:R`} value={format.ratio(setup.plannedRR)} />
        {targets.map((target, index) => {
          const place = index + 1;
          const weight = format.percent(target.weightPct);
          return (
            <Figure
              key={place}
              label={t`T${place} · ${weight}`}
              value={price(target.price)}
              isHit={target.hit}
            />
          );
        })}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-line pt-3">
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

/** A third of a line, so that the figures stand in columns, or more where it needs more. */
function Figure({ label, value, isHit }: { label: string; value: string; isHit?: boolean }) {
  const { t } = useLingui();
  return (
    <View accessible className="min-w-[33%] max-w-full pr-[0.5rem]">
      <Text variant="caption" tone="muted" tabular>
        {label}
      </Text>
      <View className="flex-row items-center gap-0.5">
        <Text variant="strong" tone={isHit ? 'gain' : undefined} tabular className="shrink">
          {value}
        </Text>
        {isHit && (
          <View role="img" aria-label={t`Hit`}>
            <Icon name="check" tone="gain" size={14} />
          </View>
        )}
      </View>
    </View>
  );
}
