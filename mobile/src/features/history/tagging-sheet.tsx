import { type TradeSummary, annotate } from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { View } from 'react-native';
import { Button, ChipRow, FilterChip, Sheet, type SheetProps, Text } from '@/components';
import { SetupChips, TagChips } from '@/domain/labels/label-chips';
import { labelUses } from '@/domain/labels/label-uses';
import { relabel } from '@/domain/labels/relabel';
import { tagChange } from '@/domain/labels/tag-change';
import { useJournal } from '@/storage/current-journal';

const PARTIAL_TAGS_SHOWN = 12;

interface TaggingSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  trades: readonly TradeSummary[];
  /** With the ids that could not be changed. */
  onApplied: (failed: string[]) => void;
}

/** Starts from what all the trades share, and changes only what the user changes. */
export function TaggingSheet({ trades, onApplied, ...sheet }: TaggingSheetProps) {
  const { t } = useLingui();
  const journal = useJournal();
  const setups = labelUses([trades], 'setup');
  const tags = labelUses([trades], 'tag');
  const shared = {
    setup: setups[0]?.count === trades.length ? setups[0].name : null,
    tags: tags.filter(({ count }) => count === trades.length).map(({ name }) => name),
    takenOff: [] as string[],
  };
  const onSome = tags.filter(({ count }) => count < trades.length).slice(0, PARTIAL_TAGS_SHOWN);
  const count = plural(trades.length, { one: '# trade', other: '# trades' });

  const form = useForm({
    defaultValues: shared,
    onSubmit: async ({ value }) => {
      const { addTags, removeTags } = tagChange(shared.tags, value.tags);
      const change = annotate({
        ...(value.setup !== shared.setup && { setup: value.setup }),
        addTags,
        removeTags: [...removeTags, ...value.takenOff],
      });
      onApplied(
        await relabel(
          journal,
          trades.map(({ id }) => id),
          change,
          t`Updated ${count}`,
        ),
      );
    },
  });
  const isChanged = useStore(form.store, (state) => !state.isDefaultValue);
  const replacesSetups =
    useStore(form.store, ({ values }) => values.setup !== null) && !shared.setup && setups.length > 0;

  return (
    <Sheet
      title={t`Tag ${count}`}
      testID="tagging-sheet"
      dirty={isChanged}
      footer={<Button label={t`Apply`} disabled={!isChanged} onPress={() => form.handleSubmit()} />}
      {...sheet}
    >
      <form.Field name="setup">
        {(field) => <SetupChips saves="withForm" value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      {replacesSetups && (
        <Text variant="caption" tone="warning" className="-mt-3 px-1">
          {t`This replaces the setups that they have now.`}
        </Text>
      )}
      <form.Field name="tags">
        {(field) => <TagChips saves="withForm" value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      {onSome.length > 0 && (
        <form.Field name="takenOff">
          {({ state: { value }, handleChange }) => (
            <View className="gap-0.5">
              <Text variant="caption" tone="muted" className="px-1 font-medium">
                {t`Tags to take off`}
              </Text>
              <ChipRow>
                {onSome.map(({ key, name }) => (
                  <FilterChip
                    key={key}
                    icon="remove"
                    label={name}
                    accessibilityLabel={t`Take off ${name}`}
                    selected={value.includes(name)}
                    onPress={() =>
                      handleChange(
                        value.includes(name) ? value.filter((other) => other !== name) : [...value, name],
                      )
                    }
                  />
                ))}
              </ChipRow>
            </View>
          )}
        </form.Field>
      )}
    </Sheet>
  );
}
