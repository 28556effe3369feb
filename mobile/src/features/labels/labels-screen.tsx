import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EmptyState,
  GroupRow,
  Icon,
  LongList,
  Loading,
  Screen,
  SegmentedControl,
  TextField,
} from '@/components';
import { JournalNotices } from '@/domain/journal/journal-notices';
import { type LabelKind, type LabelUse, labelsMatching } from '@/domain/labels/label-uses';
import { useLabels } from '@/domain/labels/use-labels';
import { LabelSheet } from './label-sheet';

const SEARCHABLE_FROM = 12;

function NoLabels({ kind }: { kind: LabelKind }) {
  const { t } = useLingui();
  return kind === 'tag' ? (
    <EmptyState
      icon="tag"
      title={t`No tags yet`}
      message={t`Tag a trade when you close it, or select several in History.`}
    />
  ) : (
    <EmptyState
      icon="setup"
      title={t`No setups yet`}
      message={t`Name the setup when you plan a trade, or select several trades in History.`}
    />
  );
}

/** Every setup and tag, to rename, merge or delete. */
export function LabelsScreen() {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const [kind, setKind] = useState<LabelKind>('setup');
  const [typed, setTyped] = useState('');
  const [sheet, setSheet] = useState<{ label: LabelUse; open: boolean; opening: number } | null>(null);
  const uses = useLabels(kind);
  const search = kind === 'tag' ? t`Find a tag` : t`Find a setup`;
  const empty = uses?.length ? (
    <EmptyState icon="search" title={t`No name matches`} />
  ) : (
    <NoLabels kind={kind} />
  );
  return (
    <Screen title={t`Setups and tags`} testID="labels-screen" scroll={false}>
      <View className="gap-3 px-4 pb-3 pt-2">
        <JournalNotices />
        <SegmentedControl
          label={t`Kind of name`}
          options={[
            { value: 'setup', label: t`Setups` },
            { value: 'tag', label: t`Tags` },
          ]}
          value={kind}
          onChange={(chosen: LabelKind) => {
            setKind(chosen);
            setTyped('');
          }}
        />
        {((uses?.length ?? 0) >= SEARCHABLE_FROM || typed !== '') && (
          <TextField
            hideLabel
            label={search}
            placeholder={search}
            autoCorrect={false}
            returnKeyType="search"
            prefix={<Icon name="search" tone="muted" />}
            value={typed}
            onChangeText={setTyped}
          />
        )}
      </View>
      <LongList
        key={kind}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 24 }}
        data={labelsMatching(uses ?? [], typed)}
        keyExtractor={(label) => label.key}
        ListEmptyComponent={uses ? empty : <Loading />}
        renderItem={({ item: label }) => (
          <View className="mb-2 rounded-card bg-card">
            <GroupRow
              icon={kind}
              label={label.name}
              value={plural(label.count, { one: '# trade', other: '# trades' })}
              onPress={() => setSheet({ label, open: true, opening: (sheet?.opening ?? 0) + 1 })}
            />
          </View>
        )}
      />
      {sheet && (
        <LabelSheet
          key={sheet.opening}
          kind={kind}
          label={sheet.label}
          others={uses?.filter(({ key }) => key !== sheet.label.key) ?? []}
          open={sheet.open}
          onClose={() => setSheet({ ...sheet, open: false })}
        />
      )}
    </Screen>
  );
}
