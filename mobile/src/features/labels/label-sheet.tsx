import { MAX_LABEL_LENGTH, annotate, applyFilter, labelKey } from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { View } from 'react-native';
import { Button, SectionLabel, Sheet, type SheetProps, TextField, confirm } from '@/components';
import { LabelPicker } from '@/domain/labels/label-picker';
import type { LabelKind, LabelUse } from '@/domain/labels/label-uses';
import { relabel } from '@/domain/labels/relabel';
import { useJournal } from '@/storage/current-journal';
import { followInFilters } from './follow-in-filters';

interface LabelSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  kind: LabelKind;
  label: LabelUse;
  /** The other labels of its kind. */
  others: readonly LabelUse[];
}

export function LabelSheet({ kind, label, others, ...sheet }: LabelSheetProps) {
  const { t } = useLingui();
  const journal = useJournal();
  const { name } = label;
  const trades = plural(label.count, { one: '# trade', other: '# trades' });

  /** Renaming, merging and deleting are all this: null takes the label off. */
  const replaceWith = async (newName: string | null, doneMessage: string) => {
    const { open, finished } = journal.state.getState();
    const ids = applyFilter([...open, ...finished], { [kind]: name }).map(({ id }) => id);
    const change =
      kind === 'setup' ? { setup: newName } : { removeTags: [name], addTags: newName ? [newName] : [] };
    await relabel(journal, ids, annotate(change), doneMessage, followInFilters(kind, name, newName));
    sheet.onClose();
  };
  const mergeInto = async (other: string) => {
    const agreed = await confirm({
      title: t`Merge “${name}” into “${other}”?`,
      message: t`“${other}” takes its place on ${trades}.`,
      confirmLabel: t`Merge`,
    });
    if (agreed) await replaceWith(other, t`Merged into “${other}”`);
  };
  const remove = async () => {
    const agreed = await confirm({
      title: t`Delete “${name}”?`,
      message: t`It is taken off ${trades}. No trade is deleted.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (agreed) await replaceWith(null, t`Deleted “${name}”`);
  };
  const form = useForm({
    defaultValues: { name },
    onSubmit: async ({ value }) => {
      const newName = value.name.trim();
      const taken = others.find(({ key }) => key === labelKey(newName));
      if (taken) await mergeInto(taken.name);
      else await replaceWith(newName, t`Renamed to “${newName}”`);
    },
  });
  const isRenamed = useStore(form.store, ({ values }) => values.name.trim() !== name);
  const rename = () => (isRenamed ? form.handleSubmit() : sheet.onClose());

  return (
    <Sheet title={name} subtitle={t`On ${trades}`} testID="label-sheet" dirty={isRenamed} {...sheet}>
      <form.Field
        name="name"
        validators={{ onSubmit: ({ value }) => (labelKey(value) ? undefined : t`Enter a name`) }}
      >
        {(field) => (
          <TextField
            label={t`Name`}
            testID="label-name"
            maxLength={MAX_LABEL_LENGTH}
            returnKeyType="done"
            value={field.state.value}
            onChangeText={field.handleChange}
            onSubmitEditing={() => void rename()}
            error={field.state.meta.errors[0]}
          />
        )}
      </form.Field>
      <Button label={t`Rename`} disabled={!isRenamed} onPress={rename} />
      {others.length > 0 && (
        <View className="gap-1">
          <SectionLabel className="px-1">{t`Merge into`}</SectionLabel>
          <LabelPicker
            uses={others}
            searchLabel={kind === 'tag' ? t`Find a tag` : t`Find a setup`}
            onPick={(other) => void mergeInto(other)}
          />
        </View>
      )}
      <Button
        variant="dangerTinted"
        label={kind === 'tag' ? t`Delete tag` : t`Delete setup`}
        onPress={remove}
      />
    </Sheet>
  );
}
