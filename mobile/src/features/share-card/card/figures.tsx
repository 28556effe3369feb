import { View } from 'react-native';
import { CardText, Eyebrow, LineAt, Row, steps } from './drawing';
import type { Ink } from './palettes';
import { INNER_WIDTH, STAT_ROW_HEIGHT, headlineHeight, type Frame } from './shapes';
import { sizeToFit, textWidth } from './text-width';

export interface Figure {
  label: string;
  value: string;
  ink?: Ink;
}

export interface Hero extends Figure {
  /** Follows the value, smaller. */
  unit?: string;
}

const ASIDE = { labelSize: 10, valueSize: 13, lineHeight: 18, gap: 10, maxWidth: 172 };
const UNIT_SCALE = 0.5;
const COLUMN_GAP = 14;

function Aside({ figures, width }: { figures: Figure[]; width: number }) {
  return (
    <View style={{ width: steps(width), justifyContent: 'flex-end', paddingBottom: steps(3) }}>
      {figures.map(({ label, value, ink }) => {
        const room = width - textWidth(label, ASIDE.labelSize) - ASIDE.gap;
        return (
          <Row key={label} spread height={ASIDE.lineHeight}>
            <CardText size={ASIDE.labelSize} weight="500" ink="muted">
              {label}
            </CardText>
            <CardText size={sizeToFit(value, ASIDE.valueSize, room)} weight="700" ink={ink}>
              {value}
            </CardText>
          </Row>
        );
      })}
    </View>
  );
}

/** The hero figure, with smaller ones listed beside it. */
export function Headline({ frame, hero, aside }: { frame: Frame; hero: Hero; aside: Figure[] }) {
  const lineWidths = aside.map(
    ({ label, value }) => textWidth(label, ASIDE.labelSize) + ASIDE.gap + textWidth(value, ASIDE.valueSize),
  );
  const asideWidth = Math.min(ASIDE.maxWidth, Math.max(0, ...lineWidths));
  const heroWidth = INNER_WIDTH - (aside.length > 0 ? asideWidth + COLUMN_GAP : 0);
  const ems = textWidth(hero.value, 1) + textWidth(hero.unit ?? '', UNIT_SCALE);
  const size = Math.min(frame.heroSize, heroWidth / ems);
  const height = headlineHeight(frame);
  return (
    <View style={{ flexDirection: 'row', height: steps(height) }}>
      <View style={{ flex: 1 }}>
        <LineAt y={height - size - 7}>
          <Eyebrow>{hero.label}</Eyebrow>
        </LineAt>
        <LineAt y={height - size / 2}>
          <Row baseline>
            <CardText size={size} weight="700" ink={hero.ink} tracking={-0.035}>
              {hero.value}
            </CardText>
            {hero.unit ? (
              <CardText size={size * UNIT_SCALE} ink="muted" tracking={-0.02}>
                {hero.unit}
              </CardText>
            ) : null}
          </Row>
        </LineAt>
      </View>
      <Aside figures={aside} width={asideWidth} />
    </View>
  );
}

/** Figures side by side, which shrink together until they fit. */
export function StatRow({ figures }: { figures: Figure[] }) {
  const labelWidth = (label: string) => textWidth(label.toUpperCase(), 9.5);
  const widthsAt = (size: number) =>
    figures.map(({ label, value }) => Math.max(labelWidth(label), textWidth(value, size)));
  const room = INNER_WIDTH - COLUMN_GAP * (figures.length - 1);
  const spareAt = (size: number) => widthsAt(size).reduce((left, width) => left - width, room);
  let size = 19;
  while (size > 3 && spareAt(size) < 0) size -= 0.5;
  const extra = Math.min(28, spareAt(size) / figures.length);
  const widths = widthsAt(size);
  return (
    <Row gap={COLUMN_GAP} height={STAT_ROW_HEIGHT}>
      {figures.map(({ label, value, ink }, index) => (
        <View key={label} style={{ width: steps(widths[index]! + extra), gap: steps(3) }}>
          <Eyebrow>{label}</Eyebrow>
          <CardText size={size} weight="700" ink={ink} tracking={-0.015}>
            {value}
          </CardText>
        </View>
      ))}
    </Row>
  );
}
