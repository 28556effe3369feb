export { NOTHING_SHOWN, type CardMoney, type CardToggles } from './content';
export { tradeCardDeductions, type Deduction } from './deductions';
export * from './png';
export { hasRealizedPnl, shareCardContent, type TradeCardContent } from './trade-card';
