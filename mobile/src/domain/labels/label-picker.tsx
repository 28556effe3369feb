import { labelKey } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ChipRow, FilterChip, Icon, Text, TextField } from '@/components';
import { type LabelUse, labelsMatching } from './label-uses';

const OFFERED = 8;

interface LabelPickerProps {
  uses: readonly LabelUse[];
  chosen?: string | null;
  onPick: (name: string) => void;
  /** Names the search field, which appears once there are more labels than are offered. */
  searchLabel: string;
  /** More chips, after the labels. */
  children?: ReactNode;
}

/** Picks one of the labels that exist. */
export function LabelPicker({ uses, chosen, onPick, searchLabel, children }: LabelPickerProps) {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const chosenKey = chosen ? labelKey(chosen) : null;
  const matching = labelsMatching(uses, typed);
  const offered = matching.filter(({ key }, place) => place < OFFERED || key === chosenKey);
  const hidden = matching.length - offered.length;
  return (
    <View className="gap-1">
      {uses.length > OFFERED && (
        <TextField
          dense
          hideLabel
          label={searchLabel}
          placeholder={searchLabel}
          autoCorrect={false}
          returnKeyType="search"
          prefix={<Icon name="search" tone="muted" />}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <ChipRow>
        {offered.map(({ key, name }) => (
          <FilterChip key={key} label={name} selected={key === chosenKey} onPress={() => onPick(name)} />
        ))}
        {children}
      </ChipRow>
      {(hidden > 0 || matching.length === 0) && uses.length > OFFERED && (
        <Text variant="caption" tone="muted" className="px-1">
          {hidden > 0 ? t`Type to find ${hidden} more.` : t`No name matches.`}
        </Text>
      )}
    </View>
  );
}
