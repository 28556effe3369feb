import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, EmptyState } from '@/components';
import { exportJournal } from '@/domain/backup/export-journal';
import { lastOpenName } from '@/storage/current-journal';
import { FIRST_JOURNAL, journalNamed } from '@/storage/device-journals';
import { startApp } from './start-app';

/** Starts the app, and shows its children once the journal's settings can be read. */
export function AfterStart({ children }: { children: ReactNode }) {
  const [phase, setPhase] = useState<'starting' | 'started' | 'failed'>('starting');
  useEffect(() => void start(setPhase), []);
  if (phase === 'started') return children;
  return phase === 'failed' && <StartFailed onRetry={() => start(setPhase)} />;
}

function start(onEnd: (phase: 'started' | 'failed') => void): Promise<void> {
  return startApp().then(
    () => onEnd('started'),
    () => onEnd('failed'),
  );
}

async function exportLastOpen(): Promise<void> {
  await exportJournal(journalNamed(await lastOpenName().catch(() => FIRST_JOURNAL)));
}

function StartFailed({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useLingui();
  return (
    <ScrollView
      testID="start-failed"
      className="flex-1"
      contentContainerClassName="grow justify-center py-16"
    >
      <EmptyState
        icon="warning"
        title={t`The journal could not be opened`}
        message={t`This device’s storage is full, or refused to be read. Nothing was lost.`}
      />
      <View className="w-full max-w-80 gap-2 self-center px-4">
        <Button label={t`Try again`} onPress={onRetry} />
        <Button variant="plain" icon="save" label={t`Export JSON`} onPress={exportLastOpen} />
      </View>
    </ScrollView>
  );
}
