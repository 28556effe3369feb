import type { Ref } from 'react';
import { Text as FullText, type TextProps } from 'react-native';
import { attributesOf, baseClass } from './attributes';

const LINES_STYLE = { display: 'inline', font: '14px System', position: 'relative', textAlign: 'start' };
const WRAPPING = baseClass('lines', { ...LINES_STYLE, whiteSpace: 'pre-wrap', wordWrap: 'break-word' });
const ONE_LINE = baseClass('line', {
  ...LINES_STYLE,
  maxWidth: '100%',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
});
const OWN = ['numberOfLines'];

export default function Text({ ref, ...props }: TextProps & { ref?: Ref<FullText & HTMLDivElement> }) {
  'use no memo';
  const { numberOfLines = 0 } = props;
  const attributes = numberOfLines < 2 && attributesOf(props, numberOfLines ? ONE_LINE : WRAPPING, OWN);
  return attributes ? <div dir="auto" ref={ref} {...attributes} /> : <FullText ref={ref} {...props} />;
}
