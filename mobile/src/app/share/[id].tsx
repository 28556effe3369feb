import { useLocalSearchParams } from 'expo-router';
import { ShareTradeScreen } from '@/features/share-card/share-trade-screen';

export default function ShareTradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The key turns the toggles off again if the same screen is given another trade.
  return <ShareTradeScreen key={id} id={id} />;
}
