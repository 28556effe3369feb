import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import { type ReactNode, memo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon, OneLineText, Text, Touchable } from '@/components';
import { wordUnitMoney } from '@/domain/ladder/level-words';
import { useFormat } from '@/i18n/use-format';
import type { Read } from '../form/following';
import type { FormControls } from '../form/form-controls';
import { type SizeInput, SizeSheet } from './size-sheet';

interface FigureProps {
  label: string;
  value: string;
  testID: string;
}

const Figure = memo(function Figure({ label, value, testID }: FigureProps) {
  return (
    <View accessible className="min-w-0 shrink">
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {label}
      </Text>
      <OneLineText variant="title" testID={testID}>
        {value}
      </OneLineText>
    </View>
  );
});

interface ReadoutProps {
  controls: FormControls;
  read: Read;
  /** With large text, all of it would leave the form no room above the keyboard, so the rest goes in the page. */
  part: 'all' | 'quantity' | 'rest';
  /** The Save button. */
  children?: ReactNode;
}

/** The figures that follow each keystroke. A tap on the quantity or the position's value chooses the size. */
export function Readout({ controls, read, part, children }: ReadoutProps) {
  const { t } = useLingui();
  const format = useFormat();
  const reading = read(useStore(controls.form.store, (state) => state.values));
  const [choosing, setChoosing] = useState<{ by: SizeInput; isOpen: boolean } | null>(null);
  const { size, sizing, whole, riskAmount } = reading;
  const { currency } = reading.account;
  const choose = (by: SizeInput) => {
    Keyboard.dismiss();
    setChoosing({ by, isOpen: true });
  };

  const units = format.quantity(size?.quantity ?? null);
  const value = format.money(size?.positionValue ?? null, currency);
  const share = size && format.percent(size.accountMultiple * 100, { places: 0 });
  const perUnit = wordUnitMoney(size?.perUnitRisk ?? null, currency, format);
  const canChoose = sizing !== null;

  const quantity = (
    <Touchable
      aria-label={t`Quantity ${units}. Choose the size`}
      testID="choose-quantity"
      disabled={!canChoose}
      onPress={() => choose('quantity')}
      className="min-h-11 min-w-0 shrink opacity-100"
    >
      <View className="flex-row items-center gap-1">
        <Text variant="caption" tone="muted">{t`Quantity`}</Text>
        {canChoose && <Icon name="edit" size={12} tone="accent" />}
      </View>
      <OneLineText variant="title" tone={canChoose ? 'accent' : 'foreground'} testID="readout-quantity">
        {units}
      </OneLineText>
    </Touchable>
  );
  const figures = (
    <>
      <Figure label={t`Budget (1R)`} value={format.money(riskAmount, currency)} testID="readout-risk" />
      <Figure
        label={t`At risk`}
        value={format.money(size?.atRisk ?? null, currency)}
        testID="readout-at-risk"
      />
      <Figure label={t`R:R`} value={format.ratio(whole?.sized.plannedRR ?? null)} testID="readout-rr" />
    </>
  );
  const position = (
    <Touchable
      testID="choose-value"
      disabled={!canChoose}
      onPress={() => choose('value')}
      className="min-h-11 min-w-0 shrink grow justify-center opacity-100"
    >
      <Text tabular variant="caption" tone="muted" testID="readout-position">
        {t`Position`}{' '}
        <Text tabular variant="caption" tone={canChoose ? 'accent' : 'muted'} className="font-semibold">
          {value}
        </Text>
        {share ? ` (${share})` : ''}
      </Text>
      <OneLineText variant="caption" tone="muted" testID="readout-per-unit">
        {t`Risk per unit ${perUnit}`}
      </OneLineText>
    </Touchable>
  );
  return (
    <>
      {part === 'all' && (
        <View className="flex-row justify-between gap-x-2.5 px-1">
          {quantity}
          {figures}
        </View>
      )}
      {part === 'rest' && figures}
      <View className={part === 'rest' ? undefined : 'flex-row items-center justify-between gap-2 pl-1'}>
        {part === 'quantity' ? quantity : position}
        {children}
      </View>
      {choosing && sizing && (
        <SizeSheet
          open={choosing.isOpen}
          by={choosing.by}
          sizing={sizing}
          currency={currency}
          controls={controls}
          onClose={() => setChoosing({ ...choosing, isOpen: false })}
        />
      )}
    </>
  );
}
