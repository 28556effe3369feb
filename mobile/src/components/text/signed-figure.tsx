import { toneOf } from '../theme/tone';
import { FitText, type FitTextProps } from './fit-text';

interface SignedFigureProps extends Omit<FitTextProps, 'tone'> {
  /** Gives the colour. */
  value: string | number | null | undefined;
  /** The value as text, with its sign: `format.signedMoney(…)` or `format.signedR(…)`. */
  children: string;
}

export function SignedFigure({ value, ...props }: SignedFigureProps) {
  return <FitText tone={toneOf(value)} {...props} />;
}
