import { AccountSection } from '@/features/account/settings/account-section';
import { leaveBeforeDeleting } from '@/features/account/settings/leaving';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute() {
  return <SettingsScreen account={<AccountSection />} beforeDelete={leaveBeforeDeleting} />;
}
