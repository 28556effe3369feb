import { randomUUID } from 'node:crypto';
import { applyCommand, hide, isPublicIn, publish, type Command, type TradeLog } from '@journal/core';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import { changeTrades } from './trade-writer';

const noSuchTrade = (): ApiError => new ApiError('not_found', 'You have no such trade on the server.');
const tradeFull = (): ApiError => new ApiError('limit_reached', 'This trade has no room for another record.');

/** Appends the same mark that the app would, so every device learns of it by pulling. */
export function setVisibility(
  context: ServerContext,
  userId: string,
  tradeId: string,
  isPublic: boolean,
): Promise<TradeLog> {
  return changeTrades(context, userId, [tradeId], (writer) => {
    const held = writer.read(tradeId);
    if (!held) throw noSuchTrade();
    const command: Command = isPublic ? publish(writer.epoch) : hide();
    const result = applyCommand(held, command, {
      now: new Date(context.now()).toISOString(),
      newId: randomUUID,
    });
    if (!result.ok) throw result.refusal.code === 'tradeMissing' ? noSuchTrade() : tradeFull();

    if (!isPublic && isPublicIn(held, writer.epoch)) writer.writeWithdrawal(result.log);
    else if (result.log !== held && writer.write(result.log)) throw tradeFull();
    return result.log;
  });
}
