import { useLocalSearchParams } from 'expo-router';
import { CorrectionScreen } from '@/features/trade/correction/correction-screen';

export default function CorrectionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CorrectionScreen key={id} id={id} />;
}
