import { createElement } from 'react';
import { TONE_TEXT } from '../theme/tone';
import type { IconProps } from './icon';
import { ICON_SHAPES } from './icon-shapes.web';

export function Icon({ name, size = 20, tone = 'foreground' }: IconProps) {
  return (
    <svg aria-hidden viewBox="-1 -1 26 26" width={size} height={size} className={`icon ${TONE_TEXT[tone]}`}>
      {ICON_SHAPES[name].map(([tag, attributes], key) => createElement(tag, { ...attributes, key }))}
    </svg>
  );
}
