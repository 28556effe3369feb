import { useLocalSearchParams } from 'expo-router';
import { TradeCardScreen } from '@/features/share-card/trade-card-screen';

export default function ShareTradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The key turns the toggles off again if the same screen is given another trade.
  return <TradeCardScreen key={id} id={id} />;
}
