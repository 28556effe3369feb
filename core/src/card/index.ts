import type { PeriodCardContent } from './period-card';
import type { TradeCardContent } from './trade-card';

export { NOTHING_SHOWN, type CardMoney, type CardToggles } from './content';
export { tradeCardDeductions, type Deduction } from './deductions';
export * from './period-card';
export * from './png';
export { hasRealizedPnl, shareCardContent, type TradeCardContent } from './trade-card';

export type CardContent = TradeCardContent | PeriodCardContent;
