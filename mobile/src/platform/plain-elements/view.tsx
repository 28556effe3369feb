import { View as FullView, type ViewProps } from 'react-native';
import { attributesOf, baseClass } from './attributes';

export const BOX_STYLE = {
  alignContent: 'flex-start',
  alignItems: 'stretch',
  display: 'flex',
  flexDirection: 'column',
  flexShrink: 0,
  minHeight: 0,
  minWidth: 0,
  position: 'relative',
  zIndex: 0,
};

const BOX = baseClass('box', BOX_STYLE);

export default function View(props: ViewProps) {
  'use no memo';
  const attributes = attributesOf(props, BOX);
  return attributes ? <div {...attributes} /> : <FullView {...props} />;
}
