import { toneOf } from '../theme/tone';
import { OneLineText, type OneLineTextProps } from './one-line-text';

interface SignedFigureProps extends Omit<OneLineTextProps, 'tone'> {
  /** Gives the colour. */
  value: string | number | null | undefined;
  /** The value as text, with its sign: `format.signedMoney(…)` or `format.signedR(…)`. */
  children: string;
}

export function SignedFigure({ value, ...props }: SignedFigureProps) {
  return <OneLineText tone={toneOf(value)} {...props} />;
}
