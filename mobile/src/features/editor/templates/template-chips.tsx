import { type LadderShape, STARTER_SHAPES } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { ChipRow, FilterChip } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { usePreference } from '@/storage/preferences';
import { savedTemplates } from '@/storage/saved-templates';
import { useIsLargeText } from '../use-is-large-text';
import { wordMultiples } from './shape-words';

/** One tap fills the whole ladder. The user's own come first. */
export function TemplateChips({ onApply }: { onApply: (shape: LadderShape) => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const saved = usePreference(savedTemplates);
  return (
    <ChipRow scroll={!isLargeText}>
      {saved.map(({ name, shape, isDefault }) => (
        <FilterChip
          key={name}
          label={name}
          icon={isDefault ? 'star' : 'bookmark'}
          onPress={() => onApply(shape)}
        />
      ))}
      {STARTER_SHAPES.map((shape, index) => {
        const multiples = wordMultiples(shape, format);
        const weights = shape.map(({ weightPct }) => format.percent(weightPct)).join(', ');
        return (
          <FilterChip
            key={index}
            label={multiples}
            accessibilityLabel={t`Use targets ${multiples}, weighted ${weights}`}
            testID={`starter-template-${index}`}
            onPress={() => onApply(shape)}
          />
        );
      })}
    </ChipRow>
  );
}
