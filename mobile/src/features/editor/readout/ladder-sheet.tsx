import { type Decimal, type RiskLevels, isBeyond, isPositive, levelInR, planOutcomes } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Sheet, toneOf } from '@/components';
import { Ladder } from '@/domain/ladder/ladder';
import { wordDistance, wordUnits } from '@/domain/ladder/level-words';
import type { Rung } from '@/domain/ladder/rung';
import type { SettingSheetProps } from '@/domain/settings/setting-sheets';
import { useFormat } from '@/i18n/use-format';
import type { Reading } from '../form/read-values';

interface PlanLadderProps {
  levels: RiskLevels;
  reading: Reading;
}

function PlanLadder({ levels, reading }: PlanLadderProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { draft, size, whole } = reading;
  const { currency, priceCurrency } = reading.pair;
  const targetPnls = whole && planOutcomes(whole.plan, whole.sized).targetPnls;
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
        price: format.price(price, priceCurrency),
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
    price: format.price(levels.entry, priceCurrency),
    details: unitsOf(size?.quantity),
  };
  const stop: Rung = {
    key: 'stop',
    testID: 'rung-stop',
    kind: 'stop',
    r: -1,
    title: t`Stop`,
    price: format.price(levels.stop, priceCurrency),
    details: wordDistance(levels, levels.stop, format),
    ...figureOf(size ? `-${size.atRisk}` : undefined),
  };
  return <Ladder direction={levels.direction} rungs={[...targets, entry, stop]} />;
}

/** The ladder in full, with what each level books before fees. */
export function LadderSheet({ open, onClose, ...plan }: PlanLadderProps & SettingSheetProps) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Ladder`} open={open} onClose={onClose}>
      <PlanLadder {...plan} />
    </Sheet>
  );
}
