import { View } from 'react-native';
import { OneLineText, Text, type Tone, useTextWidth } from '@/components';

/** A labelled figure, for a tile or a line. */
export interface Figure {
  label: string;
  value: string;
  caption?: string;
  tone?: Tone;
  testID?: string;
  captionTestID?: string;
}

const CHARACTER_WIDTH = { figure: 12.5, title: 9.5, caption: 6.5, captionDigit: 7.5 };

interface FigureRowProps {
  figures: readonly Figure[];
  variant?: 'figure' | 'title';
}

/** Figures in columns of one width, as many to a line as the longest allows, so that wrapped ones line up. */
export function FigureRow({ figures, variant = 'title' }: FigureRowProps) {
  const widths = figures.flatMap(({ label, value, caption = '' }) => [
    label.length * CHARACTER_WIDTH.caption,
    value.length * CHARACTER_WIDTH[variant],
    // A caption may wrap, but not inside an amount.
    ...caption.split(' ').map((word) => word.length * CHARACTER_WIDTH.captionDigit),
  ]);
  const flexBasis = useTextWidth()(Math.max(...widths));
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {figures.map(({ label, value, caption, tone, testID, captionTestID }) => (
        <View key={label} accessible className="min-w-0 shrink grow gap-0.5" style={{ flexBasis }}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <OneLineText variant={variant} tone={tone} testID={testID}>
            {value}
          </OneLineText>
          {caption ? (
            <Text variant="caption" tone="muted" tabular testID={captionTestID}>
              {caption}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}
