import { randomUUID } from 'node:crypto';
import {
  applyCommand,
  isErased,
  isPublicIn,
  publish,
  withHideMark,
  type CommandContext,
  type Refusal,
  type TradeLog,
} from '@journal/core';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import { changeTrades } from './change-trades';
import type { TradeWriter } from './trade-writer';

type Clock = Pick<ServerContext, 'now'>;

const noSuchTrade = (): ApiError => new ApiError('not_found', 'You have no such trade on the server.');
const tradeFull = (): ApiError => new ApiError('limit_reached', 'This trade has no room for another record.');

const commandContext = ({ now }: Clock): CommandContext => ({
  now: new Date(now()).toISOString(),
  newId: randomUUID,
});

function publishingError({ code }: Refusal): ApiError {
  if (code === 'tradeMissing') return noSuchTrade();
  if (code === 'planRequired')
    return new ApiError('invalid_request', 'Only a trade with a plan can be public.');
  if (code === 'updateRequired')
    return new ApiError('server_outdated', 'Update the server to publish this trade.');
  return tradeFull();
}

export function withdrawIfPublic(clock: Clock, writer: TradeWriter, tradeId: string): boolean {
  const held = writer.read(tradeId);
  if (!held || !isPublicIn(held, writer.epoch)) return false;
  writer.writeWithdrawal(withHideMark(held, commandContext(clock)));
  return true;
}

/** Appends the same mark that the app would, so every device learns of it by pulling. */
export async function setVisibility(
  context: ServerContext,
  userId: string,
  tradeId: string,
  isPublic: boolean,
): Promise<TradeLog> {
  const { result } = await changeTrades(context, userId, [tradeId], (writer) => {
    const held = writer.read(tradeId);
    if (!held || isErased(held)) throw noSuchTrade();
    if (isPublic) {
      const published = applyCommand(held, publish(writer.epoch), commandContext(context));
      if (!published.ok) throw publishingError(published.refusal);
      if (published.log !== held && writer.write(published.log)) throw tradeFull();
    } else if (!withdrawIfPublic(context, writer, tradeId)) {
      // It is private already, so this mark, which beats a publish mark still on its way, may meet a limit.
      writer.write(withHideMark(held, commandContext(context)));
    }
    return writer.read(tradeId)!;
  });
  return result;
}
