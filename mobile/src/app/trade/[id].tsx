import { useLocalSearchParams } from 'expo-router';
import { TradeScreen } from '@/features/trade/trade-screen';

export default function TradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TradeScreen key={id} id={id} />;
}
