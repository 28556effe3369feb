import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router/js-tabs';
import { TabBar, type Tab } from '@/components';
import { perJournalLayout } from '@/features/launch/per-journal';
import { useTabsAhead } from '@/features/launch/use-tabs-ahead';

export default function TabsLayout() {
  const { t } = useLingui();
  const ahead = useTabsAhead();
  const tabs: Tab[] = [
    { name: 'index', label: t`Plans`, icon: 'plans' },
    { name: 'history', label: t`History`, icon: 'history' },
    { name: 'dashboard', label: t`Dashboard`, icon: 'dashboard' },
    { name: 'feed', label: t`Feed`, icon: 'feed' },
    { name: 'settings', label: t`Settings`, icon: 'settings' },
  ];
  return (
    <Tabs
      screenLayout={perJournalLayout}
      screenOptions={({ route }) => ({ headerShown: false, lazy: !ahead.includes(route.name) })}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs.filter((tab) => state.routeNames.includes(tab.name))}
          current={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
