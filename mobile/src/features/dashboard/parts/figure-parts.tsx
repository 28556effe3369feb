import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  OneLineText,
  SectionLabel,
  Text,
  Tile,
  TileRow,
  Touchable,
  toneOf,
  useTextWidth,
} from '@/components';
import { type Figure, readFigure } from '../figures/figure';
import type { DashboardView } from '../view';

interface FiguresProps {
  view: DashboardView;
  figures: readonly Figure[];
}

/** Figures side by side in a card: three across, or fewer where the screen or the text size asks for it. */
export function StatGrid({ view, figures }: FiguresProps) {
  const minWidth = useTextWidth()(86);
  return (
    <View className="-mr-2.5 flex-row flex-wrap gap-y-3">
      {figures.map((figure) => {
        const { label, text, caption, change, sign, phrase, testID, onPress } = readFigure(view, figure);
        return (
          <Touchable
            key={figure.id}
            aria-label={phrase}
            onPress={onPress}
            style={{ minWidth }}
            className="min-h-11 grow basis-[33%] gap-0.5 pr-2.5"
          >
            <OneLineText variant="caption" tone="muted">
              {label}
            </OneLineText>
            <View className="flex-row items-baseline gap-1">
              <OneLineText variant="title" tone={toneOf(sign)} testID={testID}>
                {text}
              </OneLineText>
              {caption ? <Text tone="muted">{caption}</Text> : null}
            </View>
            {change && (
              <OneLineText variant="caption" tone="muted">
                {change.text}
              </OneLineText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

export function FigureTiles({ view, figures }: FiguresProps) {
  return (
    <TileRow>
      {figures.map((figure) => {
        const { label, text, caption, sign, testID, onPress } = readFigure(view, figure);
        return (
          <Tile key={figure.id} value={text} tone={toneOf(sign)} {...{ label, caption, testID, onPress }} />
        );
      })}
    </TileRow>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <SectionLabel className="px-1 pt-2">{title}</SectionLabel>
      {children}
    </View>
  );
}
