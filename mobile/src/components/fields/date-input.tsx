import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon/icon';
import { OneLineText } from '../text/one-line-text';
import { useScheme } from '../theme/use-colors';
import type { DateInputProps } from './date-input-props';
import { FieldFrame } from './field';

/** Android opens its date dialog and then its time dialog; iOS unfolds a wheel in place, which works in a sheet. */
export function DateInput({
  mode,
  value: given,
  onChange,
  min,
  max,
  placeholder,
  testID,
  className,
  ...field
}: DateInputProps) {
  const format = useFormat();
  const scheme = useScheme();
  const [unfolded, setUnfolded] = useState(false);
  const value = given instanceof Date ? given : null;
  // The picker throws on limits that cross, as they do once another device's clock has run ahead.
  const limits = { minimumDate: min && max && min > max ? undefined : min, maximumDate: max };
  const shown = value ? (mode === 'date' ? format.date(value) : format.dateTime(value)) : placeholder;

  const pick = () => {
    Keyboard.dismiss();
    const start = value ?? max ?? new Date();
    if (Platform.OS === 'ios') {
      // The wheel reports only turns, so what it opens on has to count as picked.
      if (!value) onChange(start);
      setUnfolded(!unfolded);
      return;
    }
    const pickTime = (day: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onValueChange: (_, moment) => onChange(moment),
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      ...limits,
      onValueChange: (_, day) => (mode === 'date' ? onChange(day) : pickTime(day)),
    });
  };

  return (
    <View className={className}>
      <FieldFrame focused={unfolded} {...field}>
        <Touchable
          aria-label={field.label}
          aria-valuetext={shown}
          testID={testID}
          onPress={pick}
          className="min-h-12 flex-1 flex-row items-center justify-between gap-2"
        >
          <OneLineText variant="title" tone={value ? 'foreground' : 'muted'} className="font-normal">
            {shown}
          </OneLineText>
          <Icon name="calendar" size={18} tone="muted" />
        </Touchable>
      </FieldFrame>
      {unfolded && value && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={value}
          themeVariant={scheme}
          onValueChange={(_, moment) => onChange(moment)}
          {...limits}
        />
      )}
    </View>
  );
}
