import { type TradeFilter, assetClassSchema, directionSchema, isFiltering, labelKey } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ChipRow, FilterChip, SectionLabel, Sheet, type SheetProps, Text } from '@/components';
import { LabelPicker } from '@/domain/labels/label-picker';
import type { LabelKind } from '@/domain/labels/label-uses';
import { useLabels } from '@/domain/labels/use-labels';
import { ASSET_CLASS_NAMES, DIRECTION_NAMES } from '@/domain/trade/trade-chips';
import { filterParts } from './filter-words';

interface FilterProps {
  value: TradeFilter;
  onChange: (filter: TradeFilter) => void;
}

function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-1">
      <SectionLabel className="px-1">{title}</SectionLabel>
      {children}
    </View>
  );
}

function LabelPart({ kind, value, onChange }: FilterProps & { kind: LabelKind }) {
  const { t } = useLingui();
  const uses = useLabels(kind) ?? [];
  const chosen = value[kind];
  const set = (name: string | null | undefined) => onChange({ ...value, [kind]: name });
  const words =
    kind === 'tag'
      ? { title: t`Tag`, search: t`Find a tag`, none: t`No tags`, empty: t`No trade has a tag yet.` }
      : { title: t`Setup`, search: t`Find a setup`, none: t`No setup`, empty: t`No trade has a setup yet.` };
  return (
    <Part title={words.title}>
      {uses.length === 0 ? (
        <Text tone="muted" className="px-1">
          {words.empty}
        </Text>
      ) : (
        <LabelPicker
          uses={uses}
          chosen={chosen}
          searchLabel={words.search}
          onPick={(name) => set(chosen && labelKey(chosen) === labelKey(name) ? undefined : name)}
        >
          <FilterChip
            label={words.none}
            selected={chosen === null}
            onPress={() => set(chosen === null ? undefined : null)}
          />
        </LabelPicker>
      )}
    </Part>
  );
}

/** Each tap applies at once, so the screen behind follows. */
export function FilterSheet({
  value,
  onChange,
  ...sheet
}: FilterProps & Pick<SheetProps, 'open' | 'onClose' | 'subtitle'>) {
  const { t } = useLingui();
  const chip = <Field extends 'direction' | 'assetClass'>(
    field: Field,
    option: TradeFilter[Field],
    label: string,
  ) => (
    <FilterChip
      key={option}
      label={label}
      selected={value[field] === option}
      onPress={() => onChange({ ...value, [field]: value[field] === option ? undefined : option })}
    />
  );
  const footer = (
    <View className="flex-row gap-2">
      <Button
        className="flex-1"
        variant="secondary"
        label={t`Clear`}
        disabled={!isFiltering(value)}
        onPress={() => onChange({})}
      />
      <Button className="flex-1" label={t`Done`} onPress={sheet.onClose} />
    </View>
  );
  return (
    <Sheet title={t`Filter`} testID="filter-sheet" footer={footer} {...sheet}>
      <LabelPart kind="setup" {...{ value, onChange }} />
      <LabelPart kind="tag" {...{ value, onChange }} />
      <Part title={t`Direction and asset class`}>
        <ChipRow>
          {directionSchema.options.map((option) => chip('direction', option, t(DIRECTION_NAMES[option])))}
          {assetClassSchema.options.map((option) => chip('assetClass', option, t(ASSET_CLASS_NAMES[option])))}
        </ChipRow>
      </Part>
    </Sheet>
  );
}

/** A chip for each part of a filter, which a tap takes off. */
export function AppliedFilterChips({ value, onChange }: FilterProps) {
  const { t } = useLingui();
  return filterParts(value).map(({ field, name, icon }) => (
    <FilterChip
      key={field}
      selected
      label={name}
      icon={icon}
      trailingIcon="close"
      accessibilityLabel={t`Remove filter: ${name}`}
      onPress={() => onChange({ ...value, [field]: undefined })}
    />
  ));
}
