import { MAX_LABEL_LENGTH, MAX_TAGS, labelKey } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { ChipRow, FilterChip, IconButton, Text, TextField } from '@/components';
import { type LabelKind, includesLabel, labelsMatching } from './label-uses';
import { useLabels } from './use-labels';

const OFFERED = 6;
const OFFERED_WHILE_TYPING = 12;

interface ChipsProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /**
   * In a form, a name that is still being typed is already part of the value, or Save would drop it. Where
   * each change is stored at once, only finished names are.
   */
  saves: 'withForm' | 'atOnce';
  /** Above the chips. Null leaves it out, under a heading that already says it. */
  label?: string | null;
}

/** Names keep the place where they first appeared, so that no chip moves from under the finger. */
function useSteadyOrder(names: readonly string[]): readonly string[] {
  const [shown, setShown] = useState<readonly string[]>([]);
  const grown = names.reduce((all, name) => (includesLabel(all, name) ? all : [...all, name]), shown);
  if (grown !== shown) setShown(grown);
  return grown;
}

function LabelChips({
  kind,
  value,
  onChange,
  saves,
  label,
}: ChipsProps<readonly string[]> & { kind: LabelKind }) {
  const { t } = useLingui();
  const uses = useLabels(kind) ?? [];
  const [entry, setEntry] = useState<{ text: string; before: readonly string[] } | null>(null);
  const chosen = entry && saves === 'withForm' ? entry.before : value;
  const usual = useSteadyOrder([...uses.slice(0, OFFERED).map(({ name }) => name), ...chosen]);
  const isTag = kind === 'tag';
  const isFull = isTag && chosen.length >= MAX_TAGS;

  const adding = (text: string): readonly string[] => {
    const key = labelKey(text);
    if (key === '' || includesLabel(chosen, text)) return chosen;
    const name = uses.find((use) => use.key === key)?.name ?? text.trim();
    return isTag ? [...chosen, name] : [name];
  };
  const finish = (names: readonly string[]) => {
    setEntry(null);
    if (names !== value) onChange(names);
  };
  const toggle = (name: string) =>
    finish(
      includesLabel(chosen, name) && !entry?.text
        ? chosen.filter((other) => labelKey(other) !== labelKey(name))
        : adding(name),
    );
  const type = (text: string) => {
    setEntry({ text, before: chosen });
    if (saves === 'withForm') onChange(adding(text));
  };

  const offered = entry
    ? labelsMatching(uses, entry.text)
        .slice(0, OFFERED_WHILE_TYPING)
        .map(({ name }) => name)
    : usual;
  const heading = label === undefined ? (isTag ? t`Tags` : t`Setup`) : label;
  const newName = isTag ? t`Add a tag` : t`Add a setup`;
  return (
    <View testID={`${kind}-chips`} className="gap-0.5">
      {heading ? (
        <Text variant="caption" tone="muted" className="px-1 font-medium">
          {heading}
        </Text>
      ) : null}
      {entry && (
        <TextField
          hideLabel
          autoFocus
          className="py-1"
          label={isTag ? t`Tag name` : t`Setup name`}
          placeholder={isTag ? t`Such as Chased or Earnings` : t`Such as Breakout or Pullback`}
          testID={`${kind}-name`}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
          value={entry.text}
          onChangeText={type}
          onSubmitEditing={() => finish(adding(entry.text))}
          suffix={
            <IconButton
              icon={entry.text ? 'check' : 'close'}
              variant="plain"
              tone={entry.text ? 'accent' : 'muted'}
              className="-mr-2"
              label={entry.text ? t`Use this name` : t`Add nothing`}
              onPress={() => finish(adding(entry.text))}
            />
          }
        />
      )}
      <ChipRow>
        {offered.map((name) => {
          const selected = includesLabel(chosen, name);
          return (
            <FilterChip
              key={labelKey(name)}
              label={name}
              selected={selected}
              disabled={isFull && !selected}
              onPress={() => toggle(name)}
            />
          );
        })}
        {!entry && !isFull && (
          <FilterChip
            icon="add"
            label={usual.length === 0 ? newName : t`Other`}
            accessibilityLabel={usual.length === 0 ? newName : isTag ? t`Other tag` : t`Other setup`}
            testID={`add-${kind}`}
            onPress={() => setEntry({ text: '', before: value })}
          />
        )}
      </ChipRow>
      {isFull && (
        <Text variant="caption" tone="muted" className="px-1">
          {t`A trade can have up to ${MAX_TAGS} tags.`}
        </Text>
      )}
    </View>
  );
}

/** A trade's one setup: a tap on a name used before, or a new name typed in place. */
export function SetupChips({ value, onChange, ...props }: ChipsProps<string | null>) {
  return (
    <LabelChips
      kind="setup"
      value={value === null ? [] : [value]}
      onChange={(names) => onChange(names[0] ?? null)}
      {...props}
    />
  );
}

export function TagChips({
  onChange,
  ...props
}: Omit<ChipsProps<readonly string[]>, 'onChange'> & { onChange: (tags: string[]) => void }) {
  return <LabelChips kind="tag" onChange={(names) => onChange([...names])} {...props} />;
}
