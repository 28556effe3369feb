import { View } from 'react-native';
import { Touchable } from '@/components';
import { NamedValue } from '../parts/meter-row';
import { type DashboardView, amountText, amountTone } from '../view';
import { tradeCountText } from '../words';
import type { Booked, Week } from './weeks';

function BookedLine({ view, booked, className }: { view: DashboardView; booked: Booked; className: string }) {
  return (
    <Touchable onPress={booked.explain} className={className}>
      <NamedValue
        label={booked.name}
        caption={tradeCountText(booked.tradeCount)}
        text={amountText(view, booked.total)}
        tone={amountTone(booked.total)}
      />
    </Touchable>
  );
}

/** The month as a list of weeks and their days, for text that is too large to fit in tiles. */
export function MonthLines({ view, weeks }: { view: DashboardView; weeks: Week[] }) {
  return weeks.map(
    ({ monday, booked, days }) =>
      booked && (
        <View key={monday} className="-mx-2">
          <BookedLine {...{ view, booked }} className="rounded-tile bg-accent-soft p-2" />
          {days.map((day) => (
            <BookedLine key={day.key} view={view} booked={day} className="min-h-11 justify-center p-2" />
          ))}
        </View>
      ),
  );
}
