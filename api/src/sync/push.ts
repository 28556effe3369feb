import {
  API_LIMITS,
  emptyLog,
  mergeCopies,
  missingFrom,
  tradeLogSchema,
  type PushReply,
  type SharedValue,
  type TradeRefusal,
} from '@journal/core';
import type { ServerContext } from '../context';
import { changeTrades } from './change-trades';
import { staleEpoch } from './stale-epoch';
import { replyHead } from './sync-state';
import type { TradeWriter } from './trade-writer';
import { withdrawIfPublic } from './visibility';

/** A trade as it arrived, with nothing checked but that it has an id to be refused by. */
interface UncheckedTrade {
  id: string;
}

type Accepted = PushReply['accepted'][number];

const MESSAGES = {
  trade_too_large: `A trade's records may take ${API_LIMITS.tradeBytes} bytes.`,
  account_full: `An account's trades may take ${API_LIMITS.accountBytes} bytes.`,
  send_again: `One push is merged with ${API_LIMITS.mergeBytes} bytes of stored trades. Send this one in another.`,
};

const refusal = (id: string, code: keyof typeof MESSAGES): TradeRefusal => ({
  id,
  code,
  message: MESSAGES[code],
});

export async function push(
  context: Pick<ServerContext, 'db' | 'now'>,
  userId: string,
  { epoch, trades, values = [] }: { epoch: string; trades: UncheckedTrade[]; values?: SharedValue[] },
): Promise<PushReply> {
  const ids = trades.map(({ id }) => id);
  const { result, before, after } = await changeTrades(context, userId, ids, async (writer) => {
    if (epoch !== writer.epoch) throw staleEpoch(writer.epoch);
    const accepted: Accepted[] = [];
    const refused: TradeRefusal[] = [];
    // Counted for each copy sent, or one large trade named 500 times would be sent back 500 times.
    let mergedBytes = 0;
    for (const [at, sent] of trades.entries()) {
      const heldBytes = writer.entryOf(sent.id)?.bytes ?? 0;
      if (writer.outOfReach.has(sent.id) || (at > 0 && mergedBytes + heldBytes > API_LIMITS.mergeBytes)) {
        refused.push(refusal(sent.id, 'send_again'));
        continue;
      }
      mergedBytes += heldBytes;
      const outcome = await merge(writer, sent);
      if ('missing' in outcome) {
        accepted.push(outcome);
      } else {
        refused.push(outcome);
        // Its setup could no longer follow it, and would show it as it once was for good.
        withdrawIfPublic(context, writer, sent.id);
      }
    }
    return { accepted, refused, values: values.length > 0 ? await writer.writeValues(values) : [] };
  });

  // A receipt says that the sender has the server's copy of every trade that this push wrote.
  const isWhole = result.refused.length === 0 && new Set(ids).size === ids.length;
  const receipt = isWhole && after.rev > before.rev ? `${before.rev + 1}-${after.rev}` : null;
  return { ...replyHead(after), ...result, receipt };
}

async function merge(writer: TradeWriter, unchecked: UncheckedTrade): Promise<Accepted | TradeRefusal> {
  const { id } = unchecked;
  await writer.pause();
  const { data: sent, error } = tradeLogSchema.safeParse(unchecked);
  if (!sent) {
    const { path, message } = error.issues[0]!;
    return { id, code: 'invalid_trade', message: `${path.join('.')}: ${message}` };
  }
  await writer.pause();
  const held = writer.read(id) ?? emptyLog(id);
  await writer.pause();
  const merged = mergeCopies(held, sent);
  await writer.pause();
  const code = merged === held ? undefined : writer.write(merged);
  await writer.pause();
  return code ? refusal(id, code) : { id, missing: missingFrom(sent, merged) };
}
