import { useLingui } from '@lingui/react/macro';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme/use-colors';

export function Loading({ label }: { label?: string }) {
  const { t } = useLingui();
  return <ActivityIndicator aria-label={label ?? t`Loading`} color={useColors().muted} className="py-12" />;
}
