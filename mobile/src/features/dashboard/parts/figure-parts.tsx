import { View, useWindowDimensions } from 'react-native';
import { OneLineText, Text, Touchable, useTextWidth } from '@/components';
import { type Figure, readFigure } from '../figures/figure';
import type { DashboardView } from '../view';

const WIDEST_PAGE = 592;
const INSETS = 56;
const COLUMN_WIDTH = 100;

interface FiguresProps {
  view: DashboardView;
  figures: readonly Figure[];
}

/** Small print under a figure. Nothing is drawn for none. */
export function Footnote({ children }: { children: string | undefined }) {
  if (!children) return null;
  return (
    <Text variant="label" tabular className="font-normal normal-case tracking-normal">
      {children}
    </Text>
  );
}

function Stat({ view, figure, columns }: { view: DashboardView; figure: Figure; columns: number }) {
  const { label, text, caption, coverage, change, tone, phrase, testID, onPress } = readFigure(view, figure);
  return (
    <Touchable
      aria-label={phrase}
      onPress={onPress}
      style={{ width: `${100 / columns}%` }}
      className="min-h-11 pr-2"
    >
      <OneLineText variant="caption" tone="muted">
        {label}
      </OneLineText>
      <OneLineText variant="title" tone={tone} testID={testID}>
        {text}
      </OneLineText>
      <Footnote>{[caption, coverage, change?.text].filter(Boolean).join('\n')}</Footnote>
    </Touchable>
  );
}

/** Figures side by side in a card: three across, or fewer where the screen or the text size asks for it. */
export function StatGrid({ view, figures }: FiguresProps) {
  const room = Math.min(useWindowDimensions().width, WIDEST_PAGE) - INSETS;
  const columns = Math.max(1, Math.min(3, Math.floor(room / useTextWidth()(COLUMN_WIDTH))));
  return (
    <View className="-mr-2 flex-row flex-wrap gap-y-3">
      {figures.map((figure) => (
        <Stat key={figure.id} {...{ view, figure, columns }} />
      ))}
    </View>
  );
}
