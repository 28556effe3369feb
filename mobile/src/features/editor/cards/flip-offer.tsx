import type { Direction } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Button } from '@/components';
import type { FormControls } from '../form/form-controls';

/** A level on the wrong side often means that the direction is. */
export function FlipOffer({ direction, controls }: { direction: Direction; controls: FormControls }) {
  const { t } = useLingui();
  const isLong = direction === 'long';
  return (
    <Button
      variant="tinted"
      size="small"
      icon="swap"
      className="max-w-full self-start"
      label={isLong ? t`Switch to short` : t`Switch to long`}
      testID="flip-direction"
      onPress={() => controls.set({ direction: isLong ? 'short' : 'long' })}
    />
  );
}
