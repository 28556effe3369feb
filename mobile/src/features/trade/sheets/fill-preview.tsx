import { type Trade, exact, resultOf, toDecimal } from '@journal/core';
import { t } from '@lingui/core/macro';
import { Tile, TileRow, toneOf } from '@/components';
import { type Format, useFormat } from '@/i18n/use-format';
import { type Figure, exposureFigure } from '../trade-words';
import type { FillForm } from './use-fill-form';

function bookedFigures(label: string, after: Trade | null, currency: string, format: Format): Figure[] {
  const pnl = after?.realizedPnl ?? null;
  const tone = toneOf(pnl);
  return [
    { label, value: format.signedMoney(pnl, currency), tone, testID: 'preview-pnl' },
    { label: t`R multiple`, value: format.signedR(after?.rMultiple ?? null), tone, testID: 'preview-r' },
  ];
}

function exitFigures(before: Trade, after: Trade | null, format: Format): Figure[] {
  const pnl = after && toDecimal(exact(after.realizedPnl ?? 0).minus(before.realizedPnl ?? 0));
  const total = format.signedMoney(after?.realizedPnl ?? null, before.currency);
  const open = format.quantity(before.openQuantity);
  const r = format.signedR(pnl === null ? null : resultOf(before, pnl).r);
  return [
    {
      label: t`This exit`,
      value: format.signedMoney(pnl, before.currency),
      caption: before.realizedPnl === '0' || !after ? r : t`${r} · ${total} so far`,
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

function positionFigures(before: Trade, after: Trade | null, format: Format): Figure[] {
  const open = format.quantity(after?.openQuantity ?? null);
  const exposure = after?.openPnlAtStop ? exposureFigure(after.openPnlAtStop, before, format) : null;
  return [
    {
      label: t`Average entry`,
      value: format.price(after?.averageEntry ?? null, before.currency),
      caption: t`${open} open`,
      testID: 'preview-average',
    },
    {
      label: exposure?.label ?? t`At risk`,
      value: exposure?.caption ?? format.r(null),
      caption: exposure?.value ?? format.money(null, before.currency),
      tone: exposure?.tone,
      testID: 'preview-risk',
    },
  ];
}

function previewFigures({ task, trade, after, closes }: FillForm, format: Format): Figure[] {
  if (closes || trade.state === 'closed') return bookedFigures(t`Trade P&L`, after, trade.currency, format);
  if (task.preview === 'realized') return bookedFigures(t`Realized so far`, after, trade.currency, format);
  return (task.preview === 'exit' ? exitFigures : positionFigures)(trade, after, format);
}

/** What the fill will do. It keeps its place while the fields are incomplete, so the sheet does not jump. */
export function FillPreview({ form }: { form: FillForm }) {
  const format = useFormat();
  return (
    <TileRow>
      {previewFigures(form, format).map((figure) => (
        <Tile key={figure.testID} surface="fill" {...figure} />
      ))}
    </TileRow>
  );
}
