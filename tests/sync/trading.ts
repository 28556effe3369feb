import {
  type Command,
  type Trade,
  activate,
  adjustTrade,
  cancelPlan,
  closeTrade,
  correctFill,
  deleteTrade,
  hide,
  markHit,
  partialExit,
  publish,
  removeFill,
  savePlan,
  scaleIn,
} from '@journal/core';
import { EXAMPLE_PLAN, type SeededRandom } from '@journal/core/testing';

/** Something that a user might do to this trade. `epoch` is given while publishing is possible. */
export function randomCommand(random: SeededRandom, trade: Trade, epoch: string | undefined): Command {
  const stop = String(random.integer(40, 49));
  const fill = { price: String(random.integer(45, 60)), quantity: String(random.integer(1, 30)) };
  const note = 'Done';
  const hit = markHit(random.pick(trade.targets).id, { note });
  const fillId = random.pick(trade.executions)?.id ?? '';
  const byState: Record<Trade['state'], Command[]> = {
    planned: [activate(), activate(), activate(), savePlan({ ...EXAMPLE_PLAN, stop }), cancelPlan()],
    active: [
      hit,
      hit,
      hit,
      adjustTrade({ stop }),
      scaleIn(fill),
      partialExit({ ...fill, note }),
      closeTrade({ price: fill.price, note }),
      correctFill(fillId, { price: fill.price }),
      removeFill(fillId),
    ],
    closed: [hide()],
    cancelled: [hide()],
  };
  if (random.chance(0.06)) return deleteTrade();
  if (random.chance(0.3)) return epoch && !trade.isPublic ? publish(epoch) : hide();
  return random.pick(byState[trade.state]);
}
