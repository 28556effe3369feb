export { PastTradeScreen as default } from '@/features/past-trade/past-trade-screen';
