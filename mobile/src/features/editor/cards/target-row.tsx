import { type AssetClass, type Decimal, type Direction, riskLevelsOf } from '@journal/core';
import { memo } from 'react';
import { Text } from '@/components';
import { TargetFields } from '@/domain/ladder/target-fields';
import type { TypedTarget } from '@/domain/ladder/typed-target';
import type { EditorTarget } from '../form/editor-values';
import type { FormControls } from '../form/form-controls';
import { FlipOffer } from './flip-offer';

/** Plain values only, so that a row is redrawn only when something in it changes. */
interface TargetRowProps {
  index: number;
  target: EditorTarget;
  assetClass: AssetClass;
  direction: Direction;
  entry: Decimal | null;
  stop: Decimal | null;
  currency: string;
  caption?: string;
  figure?: string;
  priceWidth: number;
  rWidth: number;
  weightWidth: number;
  headingWidth: number;
  priceError?: string;
  weightError?: string;
  /** Something that can be saved, but is seldom meant. */
  warning?: string;
  offersFlip: boolean;
  isLast: boolean;
  isOnly: boolean;
  controls: FormControls;
}

export const TargetRow = memo(function TargetRow({
  index,
  target,
  assetClass,
  direction,
  entry,
  stop,
  priceWidth,
  rWidth,
  weightWidth,
  headingWidth,
  warning,
  offersFlip,
  isLast,
  isOnly,
  controls,
  ...fields
}: TargetRowProps) {
  const { key } = target;
  const type = (change: Partial<TypedTarget>) => {
    const part = change.weight !== undefined ? 'weight' : change.price !== undefined ? 'price' : 'r';
    const targets = controls
      .values()
      .targets.map((each, at) => (at === index ? { ...each, ...change } : each));
    controls.type(`${part}-${index}`, change[part] ?? '', { targets });
  };
  const remove = () =>
    controls.set({ targets: controls.values().targets.filter((each) => each.key !== key) });
  return (
    <TargetFields
      index={index}
      value={target}
      levels={riskLevelsOf({ direction, assetClass, entry, stop })}
      widths={{ price: priceWidth, r: rWidth, weight: weightWidth, heading: headingWidth }}
      onChange={type}
      onRemove={isOnly ? undefined : remove}
      inputProps={(part) => ({
        ...controls.input(`${part}-${index}`),
        ...(isLast && part === 'weight' && { returnKeyType: 'done' }),
      })}
      {...fields}
    >
      {offersFlip && <FlipOffer direction={direction} controls={controls} />}
      {warning ? (
        <Text variant="caption" tone="warning" aria-live="polite" className="px-1">
          {warning}
        </Text>
      ) : null}
    </TargetFields>
  );
});
