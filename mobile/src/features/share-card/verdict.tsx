import type { Deduction } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, Touchable, useTextScale } from '@/components';
import { wordVerdict } from './reveal-wording';

const LARGE_TEXT = 1.3;

/** Stays in view beside Share, so that nobody shares without seeing it. A tap goes to the details. */
export function Verdict({ deductions, onPress }: { deductions: Deduction[]; onPress: () => void }) {
  const { t } = useLingui();
  const isSafe = deductions.length === 0;
  // In large text the list would fill half the screen.
  const verdict =
    useTextScale() > LARGE_TEXT && !isSafe ? t`A viewer can work out more.` : wordVerdict(deductions);
  return (
    <Touchable
      testID="reveals-verdict"
      aria-label={t`What this reveals: ${verdict}`}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2"
    >
      <Icon name={isSafe ? 'shield' : 'warning'} size={20} tone={isSafe ? 'gain' : 'warning'} />
      <Text variant="caption" tone="foreground" className="flex-1" aria-live="polite">
        {verdict}
      </Text>
      <Icon name="chevronDown" size={16} tone="muted" />
    </Touchable>
  );
}
