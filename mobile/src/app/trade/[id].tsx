import { useLocalSearchParams } from 'expo-router';
import { TradeSharing } from '@/features/account/publishing';
import { TradeScreen } from '@/features/trade/trade-screen';

export default function TradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TradeScreen key={id} id={id} PublicToggle={TradeSharing} />;
}
