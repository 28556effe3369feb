import type { Trade, TradeState } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import { View } from 'react-native';
import { Button, type ButtonProps, FieldError } from '@/components';
import { useLeaveGuard } from '@/domain/trade/use-leave-guard';
import { useFormat } from '@/i18n/use-format';
import { type EditForm, readEdits } from './edits/edit-form';
import { useInlineEdits } from './edits/use-inline-edits';
import type { TradeActions } from './use-trade-actions';

interface TradeFooterProps {
  trade: Trade;
  actions: TradeActions;
  form: EditForm;
}

/** The next steps, under the thumb. While something is being typed they are Discard and Save. */
export function TradeFooter({ trade, actions, form }: TradeFooterProps) {
  const { t } = useLingui();
  const format = useFormat();
  const edits = useInlineEdits(trade, form);
  const isDirty = useStore(form.store, ({ values }) => readEdits(values, trade, format).isDirty);
  const hasTargetsOpen = useStore(form.store, ({ values }) => values.targets !== undefined);
  const failure = useStore(form.store, ({ values }) => values.failure);
  const isEditing = isDirty || (hasTargetsOpen && trade.state === 'active');
  useLeaveGuard(isDirty, edits.settle);

  const finished: ButtonProps[] = [
    { label: t`Duplicate`, onPress: actions.duplicate },
    { label: t`Share`, icon: 'share', variant: 'primary', onPress: actions.share },
  ];
  const steps: Record<TradeState, ButtonProps[]> = {
    planned: [
      { label: t`Cancel`, onPress: () => actions.openSheet({ kind: 'cancel' }) },
      { label: t`Edit`, onPress: actions.edit },
      { label: t`Activate`, icon: 'activate', variant: 'primary', onPress: actions.activate },
    ],
    // None of these leads: the main action of an active trade is its next target's.
    active: [
      { label: t`Scale in`, onPress: () => actions.openSheet({ kind: 'scaleIn' }) },
      { label: t`Partial exit`, onPress: () => actions.openSheet({ kind: 'partialExit' }) },
      { label: t`Close`, onPress: () => actions.openSheet({ kind: 'close' }) },
    ],
    closed: finished,
    cancelled: finished,
  };
  const editing: ButtonProps[] = [
    { label: t`Discard`, onPress: () => void edits.askToDiscard() },
    { label: t`Save changes`, variant: 'primary', onPress: edits.save },
  ];
  return (
    <>
      {isEditing && failure ? <FieldError testID="edit-failure">{failure}</FieldError> : null}
      <View className="flex-row flex-wrap gap-2">
        {(isEditing ? editing : steps[trade.state]).map((button) => (
          <Button
            key={button.label}
            size="small"
            variant="secondary"
            className="min-h-12 max-w-full grow px-3"
            {...button}
          />
        ))}
      </View>
    </>
  );
}
