import type { Trade, TradeState } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Button, type ButtonProps, FieldError } from '@/components';
import type { InlineEdits } from './edits/use-inline-edits';
import type { TradeActions } from './use-trade-actions';

interface TradeFooterProps {
  trade: Trade;
  actions: TradeActions;
  edits: InlineEdits;
}

/** The next steps, under the thumb, the main one last. While something is being typed they are Discard and Save. */
export function TradeFooter({ trade, actions, edits }: TradeFooterProps) {
  const { t } = useLingui();
  const finished: ButtonProps[] = [
    { label: t`Duplicate`, onPress: actions.duplicate },
    { label: t`Share`, icon: 'share', onPress: actions.share },
  ];
  const steps: Record<TradeState, ButtonProps[]> = {
    planned: [
      { label: t`Cancel`, onPress: actions.cancel },
      { label: t`Edit`, onPress: actions.edit },
      { label: t`Activate`, icon: 'activate', onPress: actions.activate },
    ],
    active: [
      { label: t`Scale in`, onPress: () => actions.openSheet({ kind: 'scaleIn' }) },
      { label: t`Partial exit`, onPress: () => actions.openSheet({ kind: 'partialExit' }) },
      { label: t`Close`, onPress: () => actions.openSheet({ kind: 'close' }) },
    ],
    closed: finished,
    cancelled: finished,
  };
  const editing: ButtonProps[] = [
    { label: t`Discard`, onPress: edits.askToDiscard },
    { label: t`Save changes`, onPress: edits.save },
  ];
  const buttons = edits.isOpen ? editing : steps[trade.state];
  return (
    <>
      {edits.isOpen && edits.failure ? <FieldError testID="edit-failure">{edits.failure}</FieldError> : null}
      <View className="flex-row flex-wrap gap-2">
        {buttons.map((button, place) => (
          <Button
            key={button.label}
            size="small"
            variant={place === buttons.length - 1 ? 'primary' : 'secondary'}
            className="min-h-13 max-w-full grow px-3"
            {...button}
          />
        ))}
      </View>
    </>
  );
}
