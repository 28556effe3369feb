import type { LeftOutReason, Trade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card, SwitchRow } from '@/components';
import { useFormat } from '@/i18n/use-format';
import type { ImportFlow } from '../use-import';
import type { TablePreview } from '../steps/table-file';
import { RestoreSwitch } from './restore-switch';
import { ShortList } from './short-list';

/** The file's tickers with rows left out for this reason, and those that a switch has already let in. */
function tickersWith(
  { plan, reading }: TablePreview,
  reason: LeftOutReason,
  chosen: readonly string[],
): string[] {
  const leftOut = plan.leftOut.filter((row) => row.reason === reason).map(({ ticker }) => ticker!);
  if (leftOut.length + chosen.length === 0) return [];
  const traded = new Set(reading.movements.filter(({ kind }) => kind === 'fill').map(({ ticker }) => ticker));
  return [...new Set([...leftOut, ...chosen])].filter((ticker) => traded.has(ticker)).sort();
}

const toggled = (tickers: readonly string[], ticker: string, isOn: boolean): string[] =>
  isOn ? [...tickers, ticker] : tickers.filter((each) => each !== ticker);

/** What only the user can know about a file's rows. */
export function Decisions({ preview, flow }: { preview: TablePreview; flow: ImportFlow }) {
  const { t } = useLingui();
  const format = useFormat();
  const { plan, decisions } = preview;
  const { shorts = [], released = [], matches = {}, restoresDeleted = false } = decisions;

  const describe = ({
    state,
    createdAt,
    activatedAt,
    enteredQuantity,
    averageEntry,
    priceCurrency,
  }: Trade) => {
    const date = format.date(activatedAt ?? createdAt);
    const [quantity, price] = [format.quantity(enteredQuantity), format.price(averageEntry, priceCurrency)];
    return state === 'planned' ? t`Planned on ${date}` : t`${quantity} at ${price}, from ${date}`;
  };
  return (
    <>
      <ShortList
        title={t`Already in your journal`}
        note={t`The file seems to have the real fills of these trades. Each keeps its plan and notes. Turn one off to import its fills as a separate trade.`}
        items={plan.offered}
        render={({ trade, isTaken }) => {
          const { ticker } = trade;
          return (
            <SwitchRow
              label={t`Use the file’s fills for ${ticker}`}
              description={describe(trade)}
              value={matches[trade.id] ?? isTaken}
              onChange={(isOn) => flow.decide({ matches: { ...matches, [trade.id]: isOn } })}
            />
          );
        }}
      />
      <ShortList
        title={t`Sold with no purchase in the file`}
        note={t`Left out until you import the earlier period, unless they were shorts.`}
        items={tickersWith(preview, 'boughtBeforeFile', shorts)}
        render={(ticker) => (
          <SwitchRow
            label={t`${ticker} was a short`}
            value={shorts.includes(ticker)}
            onChange={(isOn) => flow.decide({ shorts: toggled(shorts, ticker, isOn) })}
          />
        )}
      />
      <ShortList
        title={t`Held back for review`}
        note={t`Shares came or went with no price, as in a transfer or a merger. You can import the fills without that move, then correct the trade.`}
        items={tickersWith(preview, 'sharesMoved', released)}
        render={(ticker) => (
          <SwitchRow
            label={t`Import ${ticker} anyway`}
            value={released.includes(ticker)}
            onChange={(isOn) => flow.decide({ released: toggled(released, ticker, isOn) })}
          />
        )}
      />
      {plan.deletedCount > 0 && (
        <Card>
          <RestoreSwitch
            count={plan.deletedCount}
            value={restoresDeleted}
            onChange={(isOn) => flow.decide({ restoresDeleted: isOn })}
          />
        </Card>
      )}
    </>
  );
}
