import { type Decimal, exact, roundTo, toDecimal } from '../amounts';
import { type FeeRule, type Plan, planProblems } from '../plan';
import {
  type Command,
  type FillEdit,
  activate,
  addsUnits,
  closeTrade,
  correctFill,
  correctTrade,
  partialExit,
  pnlOfExits,
  recordIncome,
  recordSplit,
  scaleIn,
} from '../trade';
import { Rational } from './rational';
import { type SeededRandom, seededRandom } from './seeded-random';
import { EXAMPLE_PLAN, type TradeScript, plannedTrade } from './trade-script';

const of = Rational.of;
const ZERO = of('0');
/** What a division or a split may leave in an open trade's amounts. A closed trade's are exact. */
const DUST = of('0.00000000001');

type Event =
  | { type: 'fill'; adds: boolean; price: Decimal; quantity: Decimal; rate: Decimal; fee: Rational }
  | { type: 'split'; ratio: Rational }
  | { type: 'income'; amount: Decimal };

/** A broker's books, kept on fractions. */
function replay(events: readonly Event[], plan: Plan) {
  const signed = (gain: Rational): Rational => (plan.direction === 'long' ? gain : ZERO.minus(gain));
  let [units, cost, realized, stop, rate] = [ZERO, ZERO, ZERO, of(plan.stop), of(plan.rate ?? '1')];
  const booked: Rational[] = [];
  for (const event of events) {
    if (event.type === 'income') realized = realized.plus(of(event.amount));
    else if (event.type === 'split') [units, stop] = [units.times(event.ratio), stop.over(event.ratio)];
    else {
      rate = of(event.rate);
      const quantity = of(event.quantity);
      const value = of(event.price).times(quantity).times(rate);
      const released = event.adds ? ZERO.minus(value) : cost.times(quantity).over(units);
      if (!event.adds) booked.push(signed(value.minus(released)));
      realized = realized.plus(event.adds ? ZERO : booked[booked.length - 1]!).minus(event.fee);
      [units, cost] = [event.adds ? units.plus(quantity) : units.minus(quantity), cost.minus(released)];
    }
  }
  return { units, realized, booked, atStop: signed(units.times(stop).times(rate).minus(cost)) };
}

function randomPlan(random: SeededRandom): Plan {
  const assetClass = random.pick(['stock', 'stock', 'crypto'] as const);
  const direction = random.pick(['long', 'short'] as const);
  const [size, places] = random.pick([
    [0.00001, 10],
    [1, 4],
    [50, 2],
    [4000, 1],
  ] as const);
  const entry = roundTo(size * random.between(1, 9), places);
  const at = (move: number): Decimal =>
    roundTo(Number(entry) * (1 + (direction === 'long' ? move : -move)), places);
  const distance = random.between(0.01, 0.2);
  const rate = random.pick([null, null, '0.01', '150', '0.128205128205128205', '0.9137']);
  const plan: Plan = {
    ...EXAMPLE_PLAN,
    ...{
      assetClass,
      direction,
      entry,
      rate,
      priceCurrency: rate ? 'HKD' : 'USD',
      fractionalShares: random.chance(0.3),
    },
    accountSize: roundTo(random.between(2e4, 2e7), 2),
    riskPct: random.pick(['0.5', '1', '1.25']),
    stop: at(-distance),
    targets: [{ price: at(2 * distance), weightPct: '100' }],
  };
  const affordable = (Number(plan.accountSize) * 0.01) / (Number(entry) * distance * Number(rate ?? 1));
  return random.chance(0.3)
    ? { ...plan, quantity: roundTo(affordable * random.between(0.3, 3), random.pick([0, 3])) }
    : plan;
}

function sizingClaims(plan: Plan, { trade }: TradeScript): [string, boolean][] {
  const [entry, stop] = [of(plan.entry), of(plan.stop)];
  const unitRisk = (plan.direction === 'long' ? entry.minus(stop) : stop.minus(entry)).times(
    of(plan.rate ?? '1'),
  );
  const budget = of(plan.accountSize).times(of(plan.riskPct)).over(of('100'));
  const places = plan.assetClass === 'crypto' || plan.fractionalShares ? 4 : 0;
  const quantity = plan.quantity ? of(plan.quantity) : budget.over(unitRisk).floorTo(places);
  return [
    ['the quantity is right', quantity.equals(trade.quantity!)],
    ['1R is right', (plan.quantity ? quantity.times(unitRisk) : budget).equals(trade.riskAmount!)],
  ];
}

/** One trade, made through the commands, beside the books that it should agree with. */
class Trial {
  readonly failed: string[] = [];
  private readonly events: Event[] = [];
  private readonly random: SeededRandom;
  private readonly plan: Plan;
  private readonly script: TradeScript;
  private readonly usualFee: FeeRule;

  constructor(random: SeededRandom, plan: Plan) {
    this.random = random;
    this.plan = plan;
    this.script = plannedTrade(plan);
    this.usualFee = {
      perFill: random.pick(['0', '1']),
      perUnit: random.pick(['0', '0.005']),
      pctOfValue: random.pick(['0', '0.1']),
    };
    this.claim(sizingClaims(plan, this.script));
  }

  private claim(claims: readonly [string, boolean][]): void {
    for (const [claim, holds] of claims) if (!holds) this.failed.push(claim);
  }

  private nearPrice(): Decimal {
    return toDecimal(exact(this.script.trade.entry!).times(this.random.between(0.7, 1.3)).precision(5));
  }

  private fill(adds: boolean, quantity: Decimal, command: (details: never) => Command): void {
    const { random, plan, usualFee } = this;
    const price = !adds && random.chance(0.02) ? '0' : this.nearPrice();
    const typedRate =
      plan.rate && random.chance(0.5) ? roundTo(Number(plan.rate) * random.between(0.9, 1.1), 6) : undefined;
    const rate = typedRate ?? this.fills().pop()?.rate ?? plan.rate ?? '1';
    const typedFee = random.pick([undefined, undefined, '2.35', '-0.4']);
    const byValue = of(price)
      .times(of(quantity))
      .times(of(rate))
      .times(of(usualFee.pctOfValue))
      .over(of('100'));
    const usual = byValue.plus(of(usualFee.perUnit).times(of(quantity))).plus(of(usualFee.perFill));
    const details = {
      price,
      quantity,
      rate: typedRate,
      fee: typedFee,
      usualFee,
      note: 'Done',
      isWholePosition: false,
    };
    this.script.run(command(details as never));
    // A fee has at most 18 decimals.
    const fee = typedFee ? of(typedFee) : usual.plus(of(`0.${'0'.repeat(18)}5`)).floorTo(18);
    this.events.push({ type: 'fill', adds, price, quantity, rate, fee });
  }

  private fills() {
    return this.events.filter((event) => event.type === 'fill');
  }

  private share(of: Decimal): Decimal {
    return roundTo(exact(of).times(this.random.between(0.1, 0.9)), this.random.pick([0, 4]));
  }

  private step(): void {
    const { random, script } = this;
    const { openQuantity, executions } = script.trade;
    const part = this.share(openQuantity);
    const kind = random.pick(['add', 'add', 'exit', 'exit', 'exit', 'split', 'income', 'correct'] as const);
    if (kind === 'income') {
      const amount = random.pick(['12.5', '-3.07']);
      script.run(recordIncome({ amount }));
      this.events.push({ type: 'income', amount });
    } else if (kind === 'split' && script.trade.splits.length === 0) {
      const [newUnits, oldUnits] = random.pick([
        ['3', '1'],
        ['3', '2'],
        ['1', '10'],
        ['7', '4'],
      ] as const);
      script.run(recordSplit({ newUnits, oldUnits }));
      this.events.push({ type: 'split', ratio: of(newUnits).over(of(oldUnits)) });
    } else if (kind === 'correct') {
      const index = random.integer(0, executions.length - 1);
      const [price, fee] = [this.nearPrice(), '1.01'];
      script.run(correctFill(executions[index]!.id, { price, fee }));
      Object.assign(this.fills()[index]!, { price, fee: of(fee) });
    } else if (part !== '0' && exact(part).lt(openQuantity)) {
      const before = [...pnlOfExits(script.trade).values()];
      this.fill(kind === 'add', part, kind === 'add' ? scaleIn : partialExit);
      const after = [...pnlOfExits(script.trade).values()];
      this.claim([
        ['no later fill changes what an exit booked', before.every((pnl, index) => pnl === after[index])],
      ]);
    }
  }

  private checkOpen(): void {
    const { trade } = this.script;
    const books = replay(this.events, this.plan);
    const booked = [...pnlOfExits(trade).values()];
    this.claim([
      ['the open quantity is right', books.units.equals(trade.openQuantity)],
      ['realized so far is right', books.realized.isWithin(DUST, trade.realizedPnl!)],
      ['the result at the stop is right', books.atStop.isWithin(DUST, trade.openPnlAtStop!)],
      [
        'each exit booked the right amount',
        books.booked.every((pnl, index) => pnl.isWithin(DUST, booked[index]!)),
      ],
    ]);
    if (trade.splits.length > 0) return;
    const stopped = this.script
      .fork('stopped')
      .run(closeTrade({ price: trade.stop!, note: 'Stopped out' })).trade;
    const foretold = of(trade.realizedPnl!).plus(of(trade.openPnlAtStop!));
    this.claim([
      [
        'realized plus the result at the stop is the P&L of stopping out',
        foretold.equals(stopped.realizedPnl!),
      ],
    ]);
  }

  private checkClosed(): void {
    const { trade } = this.script;
    const { realized } = replay(this.events, this.plan);
    this.claim([
      ['it is closed', trade.state === 'closed' && trade.flags.length === 0],
      ['its P&L is exact', realized.equals(trade.realizedPnl!)],
      ['its R is right', realized.over(of(trade.riskAmount!)).isNear(trade.rMultiple!)],
    ]);
  }

  run(): void {
    const { random, script } = this;
    this.fill(true, script.trade.quantity!, activate);
    for (let steps = random.integer(0, 6); steps > 0; steps--) this.step();
    this.checkOpen();
    this.fill(false, script.trade.openQuantity, closeTrade);
    this.checkClosed();
    if (!random.chance(0.3)) return;

    const fills = script.trade.executions.map((fill): FillEdit => ({
      id: fill.id,
      adds: addsUnits(fill),
      ...fill.traded,
      fee: fill.fee,
      rate: fill.rate,
      at: fill.at,
    }));
    const index = random.integer(0, fills.length - 1);
    this.fills()[index]!.price = fills[index]!.price = this.nearPrice();
    script.run(correctTrade({ fills }));
    this.checkClosed();
  }
}

/** Plans, manages, closes and corrects one seeded trade. Returns the claims that exact fractions show to be false. */
export function judgeTrade(seed: number): string[] {
  const random = seededRandom(seed);
  let plan = randomPlan(random);
  while (planProblems(plan).length > 0 || Number(plannedTrade(plan).trade.quantity) > 1e12)
    plan = randomPlan(random);
  const trial = new Trial(random, plan);
  trial.run();
  return trial.failed;
}
