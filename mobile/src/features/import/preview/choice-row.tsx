import { useState } from 'react';
import { View } from 'react-native';
import { FilterChip, GroupRow, Sheet } from '@/components';

interface ChoiceRowProps<Value> {
  label: string;
  description?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

/** A row that shows a value, and opens its options. */
export function ChoiceRow<Value>({ options, value, onChange, ...row }: ChoiceRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const pick = (picked: Value) => {
    setOpen(false);
    if (picked !== value) onChange(picked);
  };
  return (
    <>
      <GroupRow
        {...row}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={row.label} subtitle={row.description}>
        <View className="flex-row flex-wrap gap-x-2">
          {options.map((option) => (
            <FilterChip
              key={option.label}
              label={option.label}
              selected={option.value === value}
              onPress={() => pick(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
