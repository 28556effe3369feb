import { MAX_DECIMALS, type Price, decimalPlaces, roundTo } from '../amounts';
import { type Trade, type TradeLog, foldTrade } from '../trade';

/** A file gives levels as they were planned and fills as they were traded, and lists the splits beside them. */
function beforeSplits(log: TradeLog, trade: Trade): Trade {
  return trade.splits.length > 0
    ? foldTrade({ id: log.id, records: log.records.filter(({ type }) => type !== 'split') })
    : trade;
}

const level = (price: Price): Price =>
  decimalPlaces(price) > MAX_DECIMALS ? roundTo(price, MAX_DECIMALS) : price;
const unlessEmpty = <Item>(items: Item[]): Item[] | undefined => (items.length > 0 ? items : undefined);

/** A trade as the fields of a backup's entry. What it does not have is left out. */
export function entryFieldsOf(log: TradeLog, trade: Trade) {
  const planned = beforeSplits(log, trade);
  const isForeign = trade.priceCurrency !== trade.currency;
  const plan = planned.basis === 'plan' ? planned : undefined;
  return {
    id: trade.id,
    ticker: trade.ticker,
    assetClass: trade.assetClass,
    coinId: trade.coinId,
    direction: trade.direction,
    state: trade.state,
    currency: trade.currency,
    priceCurrency: isForeign ? trade.priceCurrency : undefined,
    rate: isForeign ? trade.rate : undefined,
    accountSize: plan?.accountSize,
    entry: plan?.entry,
    stop: planned.stop ? level(planned.stop) : undefined,
    initialStop: planned.initialStop ? level(planned.initialStop) : undefined,
    riskPct: plan?.riskPct,
    riskAmount: plan?.riskAmount,
    quantity: plan?.quantity,
    sizedBy: trade.sizedBy === 'quantity' ? trade.sizedBy : undefined,
    fractionalShares: trade.fractionalShares || undefined,
    thesis: trade.thesis,
    closeNote: trade.closeNote,
    setup: trade.setup ?? undefined,
    tags: unlessEmpty(trade.tags),
    review: trade.review ?? undefined,
    cancelReason: trade.cancelReason ?? undefined,
    isPublic: trade.isPublic,
    clonedFromId: trade.clonedFromId,
    createdAt: trade.createdAt,
    activatedAt: trade.activatedAt,
    closedAt: trade.closedAt,
    cancelledAt: trade.cancelledAt,
    updatedAt: trade.updatedAt,
    deleted: trade.deleted,
    targets: unlessEmpty(
      planned.targets.map(({ id, price, weightPct, hitAt, tradeId, order }) => ({
        id,
        price: level(price),
        weightPct,
        hitAt,
        tradeId,
        order,
      })),
    ),
    executions: trade.executions.map(({ id, tradeId, kind, traded, fee, rate, targetId, at }) => ({
      id,
      tradeId,
      kind,
      price: traded.price,
      quantity: traded.quantity,
      fee,
      rate: isForeign ? rate : undefined,
      targetId,
      at,
    })),
    income: unlessEmpty(
      trade.income.map(({ id, amount, at, label }) => ({ id, amount, at, label: label ?? undefined })),
    ),
    splits: unlessEmpty(trade.splits),
  };
}
