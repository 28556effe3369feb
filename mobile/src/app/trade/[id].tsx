import { useLocalSearchParams } from 'expo-router';
import { TradeSharing } from '@/features/account/publishing';
import { ChartSection } from '@/features/charts/chart-section';
import { TradeScreen } from '@/features/trade/trade-screen';

export default function TradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TradeScreen key={id} id={id} ChartSection={ChartSection} PublicToggle={TradeSharing} />;
}
