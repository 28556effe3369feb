import { type Command, type CommandContext, type CommandResult, applyCommand, emptyLog } from '@journal/core';
import { changedLocally } from './stored-trade';
import type { TradeChange } from './trade-writes';

export type CommandsFor = (id: string) => Command | readonly [Command, ...Command[]];

/** Applies each trade's commands, all or none. `onResult` hears of each, up to the first that is refused. */
export function commandChange(
  commandsFor: CommandsFor,
  context: () => CommandContext,
  onResult: (id: string, result: CommandResult) => void,
): TradeChange {
  return (held, id) => {
    let log = held?.log ?? emptyLog(id);
    for (const command of [commandsFor(id)].flat()) {
      const result = applyCommand(log, command, context());
      onResult(id, result);
      if (!result.ok) return undefined;
      log = result.log;
    }
    return log === held?.log ? undefined : { log, sync: changedLocally(held?.sync) };
  };
}
