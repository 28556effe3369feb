import type { CardContent, PeriodCardContent, TradeCardContent } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import type { Ref } from 'react';
import { View } from 'react-native';
import { DIRECTION_NAMES, STATE_NAMES } from '@/domain/trade/trade-chips';
import { useFormat } from '@/i18n/use-format';
import { CardCurve } from './card-curve';
import { CardFrame } from './card-frame';
import { CardLadder } from './card-ladder';
import { PaletteContext, steps } from './drawing';
import { Headline, StatRow } from './figures';
import { PALETTES, type CardStyle } from './palettes';
import { periodFigures, periodNote, periodScope, periodTitle } from './period-wording';
import { FRAMES, GRID_WIDTH, pictureHeight, type CardShape } from './shapes';
import { spokenCard } from './spoken-card';
import { tradeFigures, tradeNote, tradeRungs } from './trade-wording';

// An image never holds the eye's dots: a value is on it, or absent.
const UNMASKED = { unmasked: true };

function TradeCard({ card, shape }: { card: TradeCardContent; shape: CardShape }) {
  const { t } = useLingui();
  const format = useFormat(UNMASKED);
  const frame = FRAMES[shape];
  const { hero, others } = tradeFigures(card, format);
  const hasStatRow = shape === 'story' && others.length > 0;
  const chips = [
    { label: t(DIRECTION_NAMES[card.direction]), arrow: card.direction },
    { label: t(STATE_NAMES[card.state]) },
  ];
  return (
    <CardFrame frame={frame} title={card.ticker} chips={chips} note={tradeNote(card)}>
      <Headline frame={frame} hero={hero} aside={hasStatRow ? [] : others} />
      {hasStatRow && <StatRow figures={others} />}
      <CardLadder
        direction={card.direction}
        rungs={tradeRungs(card, format)}
        height={pictureHeight(frame, hasStatRow)}
      />
    </CardFrame>
  );
}

function PeriodCard({ card, shape }: { card: PeriodCardContent; shape: CardShape }) {
  const format = useFormat(UNMASKED);
  const frame = FRAMES[shape];
  const { hero, stats } = periodFigures(card, format);
  return (
    <CardFrame
      frame={frame}
      title={periodTitle(card)}
      chips={periodScope(card).map((label) => ({ label }))}
      note={periodNote(card, format)}
    >
      <Headline frame={frame} hero={hero} aside={[]} />
      <StatRow figures={stats} />
      <CardCurve card={card} height={pictureHeight(frame, true)} />
    </CardFrame>
  );
}

export interface ShareCardProps {
  content: CardContent;
  cardStyle: CardStyle;
  shape: CardShape;
  ref: Ref<View>;
}

/** The image itself, at full size. It is given the content alone, never a trade or the settings. */
export function ShareCard({ content, cardStyle, shape, ref }: ShareCardProps) {
  const palette = PALETTES[cardStyle];
  return (
    <View
      ref={ref}
      collapsable={false}
      testID="share-card"
      accessible
      role="img"
      aria-label={spokenCard(content, useFormat(UNMASKED))}
      style={{
        width: steps(GRID_WIDTH),
        height: steps(FRAMES[shape].height),
        backgroundColor: palette.ground[1],
      }}
    >
      <PaletteContext value={palette}>
        {content.kind === 'trade' ? (
          <TradeCard card={content} shape={shape} />
        ) : (
          <PeriodCard card={content} shape={shape} />
        )}
      </PaletteContext>
    </View>
  );
}
