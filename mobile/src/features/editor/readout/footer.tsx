import { isBeyond, isPositive } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Banner, Button, Text, Touchable, useTextScale } from '@/components';
import { LadderStrip } from '@/domain/ladder/ladder-strip';
import { useFollowing } from '../form/following';
import { type Saving, useSave } from '../form/use-save';
import { useUnsavedGuard } from '../form/use-unsaved-guard';
import { useIsLargeText } from '../use-is-large-text';
import { LadderSheet } from './ladder-sheet';
import { Readout } from './readout';

/** As tall with nothing to draw, so that the footer does not jump as the stop is typed. */
function LiveLadder() {
  const { t } = useLingui();
  const { reading } = useFollowing();
  const [isOpen, setOpen] = useState(false);
  const minHeight = 28 + 16 * useTextScale();
  const { levels, draft } = reading;
  if (!levels) {
    return (
      <View aria-hidden className="justify-center gap-1 px-1" style={{ minHeight }}>
        <View className="h-3 flex-row gap-0.5">
          <View className="flex-1 bg-fill" />
          <View className="flex-[2] bg-fill" />
        </View>
        <View className="flex-row justify-between">
          {[t`Stop`, t`Targets`].map((name) => (
            <Text key={name} variant="label" className="normal-case tracking-normal">
              {name}
            </Text>
          ))}
        </View>
      </View>
    );
  }
  const { direction, entry, stop } = levels;
  const targets = draft.targets.flatMap(({ price, weightPct }) =>
    isPositive(price) && isBeyond(direction, price, entry) ? { price, weightPct } : [],
  );
  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      <Touchable
        accessibilityHint={t`Shows the ladder in full`}
        testID="show-ladder"
        onPress={open}
        className="justify-center px-1"
        style={{ minHeight }}
      >
        <LadderStrip direction={direction} entry={entry} stop={stop} targets={targets} />
      </Touchable>
      <LadderSheet open={isOpen} onClose={() => setOpen(false)} levels={levels} reading={reading} />
    </>
  );
}

/** On its own, because the guard follows every change of the form. */
function UnsavedGuard({ opening, controls, edited, isSaved }: Saving & { isSaved: boolean }): null {
  useUnsavedGuard(opening, controls, { isEdit: edited !== undefined, isSaved });
  return null;
}

/** Stays above the keyboard: the ladder and the size as they are typed, with Save under the thumb. */
export function Footer(props: Saving) {
  const { t } = useLingui();
  const { save, isSaved, failure } = useSave(props);
  const isLargeText = useIsLargeText();
  return (
    <View className="-mb-1 -mt-2 gap-0.5">
      <UnsavedGuard {...props} isSaved={isSaved} />
      {failure ? (
        <View className="py-1.5">
          <Banner kind="error" message={failure} testID="save-failure" />
        </View>
      ) : null}
      <LiveLadder />
      <Readout controls={props.controls} read={props.read} part={isLargeText ? 'quantity' : 'all'}>
        <Button label={t`Save`} size="small" className="min-w-22 px-5" testID="save-plan" onPress={save} />
      </Readout>
    </View>
  );
}
