import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Chip } from '@/components';

export const DIRECTION_NAMES = { long: msg`Long`, short: msg`Short` };
export const ASSET_CLASS_NAMES = { stock: msg`Stock`, crypto: msg`Crypto` };
export const STATE_NAMES = {
  planned: msg`Planned`,
  active: msg`Active`,
  closed: msg`Closed`,
  cancelled: msg`Cancelled`,
};

/** Grey, with only the arrow coloured. */
export function DirectionChip({ direction }: { direction: keyof typeof DIRECTION_NAMES }) {
  const { t } = useLingui();
  return (
    <Chip
      label={t(DIRECTION_NAMES[direction])}
      icon={direction}
      iconTone={direction === 'long' ? 'gain' : 'loss'}
    />
  );
}

export function StateChip({ state, testID }: { state: keyof typeof STATE_NAMES; testID?: string }) {
  const { t } = useLingui();
  return (
    <Chip label={t(STATE_NAMES[state])} tone={state === 'active' ? 'accent' : 'muted'} testID={testID} />
  );
}
