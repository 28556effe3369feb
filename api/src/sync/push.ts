import {
  API_LIMITS,
  emptyLog,
  isPublicIn,
  mergeLogs,
  tradeLogSchema,
  tradeRecordSchema,
  type PushReply,
  type TradeLog,
  type TradeRecord,
  type TradeRefusal,
} from '@journal/core';
import type { ServerContext } from '../context';
import { staleEpoch } from './stale-epoch';
import { changeTrades, type TradeWriter } from './trade-writer';

/** A trade as it arrived, with nothing checked but that it has an id to be refused by. */
export interface UncheckedTrade {
  id: string;
  records?: unknown;
}

const LIMIT_MESSAGES = {
  trade_too_large: `A trade's records may take ${API_LIMITS.tradeBytes} bytes.`,
  account_full: `An account's trades may take ${API_LIMITS.accountBytes} bytes.`,
};

export function push(
  context: Pick<ServerContext, 'db' | 'now'>,
  userId: string,
  { epoch, trades }: { epoch: string; trades: UncheckedTrade[] },
): Promise<PushReply> {
  // Checked before the transaction, which on SQLite holds up every other request.
  const checked = trades.map((sent) => ({ sent, outcome: check(sent) }));
  const ids = trades.map(({ id }) => id);

  return changeTrades(context, userId, ids, (writer) => {
    if (epoch !== writer.epoch) throw staleEpoch(writer.epoch);
    const accepted: PushReply['accepted'] = [];
    const refused: TradeRefusal[] = [];
    for (const { sent, outcome } of checked) {
      const result = 'code' in outcome ? outcome : merge(writer, outcome);
      if ('missing' in result) {
        accepted.push(result);
      } else {
        refused.push(result);
        honourWithdrawal(writer, sent);
      }
    }
    // A receipt says that the sender has the server's copy of every trade that this push wrote.
    const isWhole = refused.length === 0 && new Set(ids).size === ids.length && ids.length > 0;
    return { epoch, accepted, refused, receipt: isWhole ? `${writer.revs.first}-${writer.revs.last}` : null };
  });
}

function check(sent: UncheckedTrade): TradeLog | TradeRefusal {
  const parsed = tradeLogSchema.safeParse(sent);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  return { id: sent.id, code: 'invalid_trade', message: `${path.join('.')}: ${message}` };
}

function merge(writer: TradeWriter, sent: TradeLog): { id: string; missing: TradeRecord[] } | TradeRefusal {
  const { id } = sent;
  const held = writer.read(id) ?? emptyLog(id);
  const merged = mergeLogs(held, sent);
  const code = merged === held ? undefined : writer.write(merged);
  if (code) return { id, code, message: LIMIT_MESSAGES[code] };
  const known = new Set(sent.records);
  return { id, missing: mergeLogs(sent, held).records.filter((record) => !known.has(record)) };
}

/** Private wins even over a refusal. One hide mark that the server has not seen is enough. */
function honourWithdrawal(writer: TradeWriter, { id, records }: UncheckedTrade): void {
  const held = writer.read(id);
  if (!held || !isPublicIn(held, writer.epoch) || !Array.isArray(records)) return;
  const heldIds = new Set(held.records.map((record) => record.id));
  const unseen = records.find((record) => record?.type === 'hidden' && !heldIds.has(record.id));
  const mark = tradeRecordSchema.safeParse(unseen).data;
  if (mark) writer.writeWithdrawal(mergeLogs(held, { id, records: [mark] }));
}
