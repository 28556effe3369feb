import { themeSchema } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Group, GroupRow, Logo, SegmentedControl, TabScreen, Text, storeOrWarn } from '@/components';
import { exportJournal } from '@/domain/backup/export-journal';
import { ImportRow } from '@/domain/import/import-row';
import { JournalNotices } from '@/domain/journal/journal-notices';
import { KeepSafe, useLastExportWords } from '@/domain/journal/keep-safe';
import { LabelsRow } from '@/domain/labels/labels-row';
import { EyeButton } from '@/domain/mask/eye-button';
import { SizingSettings } from '@/domain/settings/sizing-settings';
import { changeSettings, useSettings } from '@/storage/settings';
import { askToDeleteAll, type BeforeDelete } from './delete-all';
import { THEME_NAMES } from './theme-names';

interface SettingsScreenProps {
  /** The sync and sign-in section. */
  account: ReactNode;
  beforeDelete: BeforeDelete;
}

export function SettingsScreen({ account, beforeDelete }: SettingsScreenProps) {
  const { t } = useLingui();
  const { theme } = useSettings();
  const lastExport = useLastExportWords();
  return (
    <TabScreen title={t`Settings`} testID="settings-screen" leading={<EyeButton />}>
      <JournalNotices lasting />
      <SizingSettings />
      {account}
      <KeepSafe lasting />
      <Group
        label={t`Your data`}
        footnote={t`${lastExport}. An export holds every trade and note, unencrypted.`}
      >
        <LabelsRow />
        <GroupRow icon="save" label={t`Export JSON`} onPress={() => exportJournal()} />
        <ImportRow />
      </Group>
      <Group label={t`Theme`}>
        <SegmentedControl
          label={t`Theme`}
          className="m-2.5"
          value={theme}
          onChange={(chosen) => storeOrWarn(() => changeSettings({ theme: chosen }))}
          options={themeSchema.options.map((value) => ({ value, label: t(THEME_NAMES[value]) }))}
        />
      </Group>
      <Group>
        <GroupRow
          destructive
          icon="delete"
          label={t`Delete all local data`}
          onPress={() => askToDeleteAll(beforeDelete)}
        />
      </Group>
      <About />
    </TabScreen>
  );
}

function About() {
  const { t } = useLingui();
  const version = Constants.expoConfig?.version;
  return (
    <View className="items-center gap-0.5 px-4 pt-4">
      <Logo size={36} />
      <Text variant="strong" className="pt-2 text-center">{t`Trade Planning Journal`}</Text>
      {version ? <Text variant="caption" tone="muted">{t`Version ${version}`}</Text> : null}
      <Text
        variant="caption"
        tone="muted"
        className="text-center"
      >{t`A record of your own decisions. It gives no advice.`}</Text>
    </View>
  );
}
