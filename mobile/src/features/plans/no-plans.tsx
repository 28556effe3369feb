import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { EmptyState, Group } from '@/components';
import { ImportButton } from '@/domain/import/import-button';
import { PastTradeButton } from '@/domain/trade/past-trade-button';
import { AccountSizeRow, DefaultRiskRow } from '@/domain/settings/setting-rows';
import { LadderSketch } from './ladder-sketch';

export function NoPlans({ onCreate }: { onCreate: () => void }) {
  const { t } = useLingui();
  return (
    <View className="gap-4">
      <View className="rounded-group bg-card">
        <EmptyState
          art={<LadderSketch />}
          title={t`No plans yet`}
          message={t`Set an entry, a stop and your targets. The position size follows from your risk.`}
          action={{ label: t`Create a plan`, icon: 'add', onPress: onCreate }}
        />
      </View>
      <View className="gap-1">
        <ImportButton />
        <PastTradeButton />
      </View>
      <Group label={t`Plans are sized from`}>
        <AccountSizeRow />
        <DefaultRiskRow />
      </Group>
    </View>
  );
}
