import { type Trade, amountInR, exact, toDecimal } from '@journal/core';
import { t } from '@lingui/core/macro';
import { Tile, TileRow, toneOf } from '@/components';
import { exposureFigure } from '@/domain/trade/exposure';
import type { Figure } from '@/domain/trade/figure-row';
import { type Format, useFormat } from '@/i18n/use-format';
import type { FillForm } from './use-fill-form';

function bookedFigures(label: string, before: Trade, after: Trade | null, format: Format): Figure[] {
  const pnl = after?.realizedPnl ?? null;
  const tone = toneOf(pnl);
  const r = {
    label: t`R multiple`,
    value: format.signedR(after?.rMultiple ?? null),
    tone,
    testID: 'preview-r',
  };
  return [
    { label, value: format.signedMoney(pnl, before.currency), tone, testID: 'preview-pnl' },
    ...(before.riskAmount === null ? [] : [r]),
  ];
}

function exitFigures(before: Trade, after: Trade | null, format: Format): Figure[] {
  const pnl = after && toDecimal(exact(after.realizedPnl ?? 0).minus(before.realizedPnl ?? 0));
  const total = format.signedMoney(after?.realizedPnl ?? null, before.currency);
  const open = format.quantity(before.openQuantity);
  const r = before.riskAmount !== null && format.signedR(amountInR(before, pnl));
  return [
    {
      label: t`This exit`,
      value: format.signedMoney(pnl, before.currency),
      caption: [r, after && before.realizedPnl !== '0' && t`${total} so far`].filter(Boolean).join(' · '),
      tone: toneOf(pnl),
      testID: 'preview-pnl',
    },
    {
      label: t`Left open`,
      value: format.quantity(after?.openQuantity ?? null),
      caption: t`of ${open}`,
      testID: 'preview-open',
    },
  ];
}

function positionFigures({ trade, after, refusal }: FillForm, format: Format): Figure[] {
  const open = format.quantity(after?.openQuantity ?? null);
  const none = format.money(null, trade.currency);
  const exposure = after ? exposureFigure(after, format) : { label: t`At risk`, value: none, caption: none };
  return [
    {
      label: after && after.averageCost !== after.averageEntry ? t`Cost of open units` : t`Average entry`,
      value: format.price(after?.averageCost ?? null, trade.priceCurrency),
      caption: t`${open} open`,
      testID: 'preview-average',
    },
    // What 1R is depends on an answer that has not been given yet.
    {
      ...exposure,
      ...(refusal?.code === 'sizeQuestion' && { caption: t`Not the planned size` }),
      testID: 'preview-risk',
    },
  ];
}

function previewFigures(form: FillForm, format: Format): Figure[] {
  const { task, trade, after, closes } = form;
  if (closes || trade.state === 'closed') return bookedFigures(t`Trade P&L`, trade, after, format);
  if (task.preview === 'realized') return bookedFigures(t`Realized so far`, trade, after, format);
  return task.preview === 'exit' ? exitFigures(trade, after, format) : positionFigures(form, format);
}

/** What the fill will do. It keeps its place while the fields are incomplete, so the sheet does not jump. */
export function FillPreview({ fill }: { fill: FillForm }) {
  const format = useFormat();
  return (
    <TileRow>
      {previewFigures(fill, format).map((figure) => (
        <Tile key={figure.testID} surface="fill" {...figure} />
      ))}
    </TileRow>
  );
}
