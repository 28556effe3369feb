import {
  type Day,
  type DaySpan,
  type Period,
  dayAt,
  daysBeforePeriod,
  daysOfPeriod,
  isSameJson,
  isoFromDay,
  monthOfDay,
  periodSchema,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm } from '@tanstack/react-form';
import { View } from 'react-native';
import { Button, ChipRow, DateField, FilterChip, SectionLabel, Sheet, type SheetProps } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { periodText } from './period-words';
import { useToday } from './use-today';

/** Earlier years are reached as a range. */
const YEARS_OFFERED = 10;

interface PeriodChoiceProps {
  value: Period;
  onChange: (period: Period) => void;
  /** Periods to offer that the screen does not show itself. */
  extra?: readonly Period[];
  /** When the journal's first trade ended, in epoch milliseconds. */
  earliest: number | undefined;
  /** Starts the test ids of the two dates. */
  name: string;
}

const yearOf = (day: Day): number => Math.floor(monthOfDay(day) / 12);

/** False while either date is missing or half typed. */
const isBefore = (date: string | null, other: string | null): boolean =>
  Date.parse(date ?? '') < Date.parse(other ?? '');

function rangeOf({ first, last }: DaySpan): { from: string | null; to: string | null } {
  return { from: first === null ? null : isoFromDay(first), to: last === null ? null : isoFromDay(last) };
}

function RangeForm({ value, onChange, name }: PeriodChoiceProps) {
  const { t } = useLingui();
  const today = useToday();
  const form = useForm({
    defaultValues: rangeOf(daysOfPeriod(value, today)),
    onSubmit: ({ value: range }) => {
      // A half-typed date fails here, and its field says so itself.
      if (!periodSchema.safeParse(range).success) return;
      const isOpenEnded = range.from === null && range.to === null;
      onChange(isOpenEnded ? 'all' : range);
    },
  });
  return (
    <>
      <form.Field name="from">
        {(field) => (
          <DateField
            label={t`From`}
            placeholder={t`The first trade`}
            testID={`${name}-from`}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field
        name="to"
        validators={{
          onChangeListenTo: ['from'],
          onChange: ({ value: to }) =>
            isBefore(to, form.getFieldValue('from')) ? t`This is before the From date` : undefined,
        }}
      >
        {(field) => (
          <DateField
            label={t`To`}
            placeholder={t`The latest trade`}
            testID={`${name}-to`}
            value={field.state.value}
            onChange={field.handleChange}
            error={field.state.meta.errors[0]}
          />
        )}
      </form.Field>
      <Button label={t`Apply`} onPress={() => form.handleSubmit()} />
    </>
  );
}

function PeriodChoice(props: PeriodChoiceProps) {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const { value, onChange, extra = [], earliest } = props;
  const thisYear = yearOf(today);
  const yearCount = earliest === undefined ? 1 : thisYear - yearOf(dayAt(earliest)) + 1;
  const years = Array.from({ length: Math.max(1, Math.min(YEARS_OFFERED, yearCount)) }, (_, back) => ({
    year: thisYear - back,
  }));
  const chip = (period: Period, label = periodText(period, format)) => (
    <FilterChip
      key={label}
      label={label}
      selected={isSameJson(period, value)}
      onPress={() => onChange(period)}
    />
  );
  return (
    <>
      <ChipRow>
        {chip('week')}
        {chip(rangeOf(daysBeforePeriod('week', today)!), t`Last week`)}
        {chip('month')}
        {chip(rangeOf(daysBeforePeriod('month', today)!), t`Last month`)}
        {extra.map((period) => chip(period))}
      </ChipRow>
      <View className="gap-0.5">
        <SectionLabel className="px-1">{t`Calendar year`}</SectionLabel>
        <ChipRow>{years.map((year) => chip(year))}</ChipRow>
      </View>
      <SectionLabel className="-mb-2 px-1">{t`Any range`}</SectionLabel>
      <RangeForm {...props} />
    </>
  );
}

export function PeriodSheet({
  open,
  onClose,
  subtitle,
  onChange,
  ...choice
}: PeriodChoiceProps & Pick<SheetProps, 'open' | 'onClose' | 'subtitle'>) {
  const { t } = useLingui();
  const pick = (period: Period) => {
    onChange(period);
    onClose();
  };
  return (
    <Sheet title={t`Period`} testID="period-sheet" {...{ open, onClose, subtitle }}>
      <PeriodChoice {...choice} onChange={pick} />
    </Sheet>
  );
}
