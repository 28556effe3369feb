export { SharePeriodScreen as default } from '@/features/share-card/share-period-screen';
