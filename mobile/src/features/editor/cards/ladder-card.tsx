import { type Decimal, type RiskLevels, isBeyond, isPositive, levelInR } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card, toneOf } from '@/components';
import { Ladder } from '@/domain/ladder/ladder';
import { wordDistance, wordUnits } from '@/domain/ladder/level-words';
import type { Rung } from '@/domain/ladder/rung';
import { useFormat } from '@/i18n/use-format';
import type { Reading } from '../form/read-values';

interface LadderCardProps {
  levels: RiskLevels;
  reading: Reading;
  /** Known once the targets are all valid. */
  targetPnls?: readonly Decimal[];
}

export function LadderCard({ levels, reading, targetPnls }: LadderCardProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { draft, size, whole } = reading;
  const { currency } = reading.account;
  const unitsOf = (quantity?: Decimal) => (quantity ? [wordUnits(quantity, draft.assetClass, format)] : []);
  const figureOf = (pnl?: Decimal) =>
    pnl && { figure: format.signedMoney(pnl, currency), figureTone: toneOf(pnl) };

  const targets = draft.targets.flatMap(({ price, weightPct }, index): Rung[] => {
    if (!isPositive(price) || !isBeyond(levels.direction, price, levels.entry)) return [];
    const place = index + 1;
    return [
      {
        key: `target-${index}`,
        testID: `rung-target-${index}`,
        kind: 'target',
        r: levelInR(levels, price),
        title: t`Target ${place}`,
        price: format.price(price, currency),
        weightPct: Number(weightPct),
        details: [...wordDistance(levels, price, format), ...unitsOf(whole?.sized.targetQuantities[index])],
        ...figureOf(targetPnls?.[index]),
      },
    ];
  });
  const entry: Rung = {
    key: 'entry',
    testID: 'rung-entry',
    kind: 'entry',
    r: 0,
    title: t`Entry`,
    price: format.price(levels.entry, currency),
    details: unitsOf(size?.quantity),
  };
  const stop: Rung = {
    key: 'stop',
    testID: 'rung-stop',
    kind: 'stop',
    r: -1,
    title: t`Stop`,
    price: format.price(levels.stop, currency),
    details: wordDistance(levels, levels.stop, format),
    ...figureOf(size ? `-${size.atRisk}` : undefined),
  };
  return (
    <Card label={t`Ladder`} className="gap-1 pb-2.5">
      <Ladder direction={levels.direction} rungs={[...targets, entry, stop]} />
    </Card>
  );
}
