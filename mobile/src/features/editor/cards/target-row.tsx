import { type AssetClass, type Decimal, type Direction, riskLevelsOf } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { Text } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { TargetFields } from '@/domain/ladder/target-fields';
import { useFormat } from '@/i18n/use-format';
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
  units?: Decimal;
  flagsNoUnits: boolean;
  /** The weight that would bring the total to 100, while it is not. */
  rest: Decimal | null;
  priceError?: string;
  weightError?: string;
  offersFlip: boolean;
  isLast: boolean;
  onRemove?: (index: number) => void;
  controls: FormControls;
}

export const TargetRow = memo(function TargetRow({
  index,
  target,
  assetClass,
  direction,
  entry,
  stop,
  units,
  flagsNoUnits,
  rest,
  offersFlip,
  isLast,
  onRemove,
  controls,
  ...fields
}: TargetRowProps) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <TargetFields
      index={index}
      value={target}
      levels={riskLevelsOf({ direction, entry, stop })}
      caption={units && wordUnits(units, assetClass, format)}
      onChange={(change) => controls.typeTarget(index, change)}
      onRemove={onRemove && (() => onRemove(index))}
      onGiveRest={rest ? () => controls.typeTarget(index, { weight: format.typed(rest) }) : undefined}
      inputProps={(part) => ({
        ...controls.input(`${part}-${index}`),
        ...(isLast && part === 'weight' && { returnKeyType: 'done' }),
      })}
      priceRemedy={offersFlip && <FlipOffer direction={direction} controls={controls} />}
      {...fields}
    >
      {flagsNoUnits && units === '0' && (
        <Text variant="caption" tone="warning" aria-live="polite" className="px-1">
          {t`This target gets no units: the position is too small to split this way`}
        </Text>
      )}
    </TargetFields>
  );
});
