import type { MouseEvent } from 'react';
import { Pressable as FullPressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { attributesOf, baseClass } from './attributes';
import { BOX_STYLE } from './view';

const BUTTON = baseClass('button', { ...BOX_STYLE, cursor: 'pointer', touchAction: 'manipulation' });
const OWN = ['onPress', 'disabled'];

export default function Pressable(props: PressableProps) {
  'use no memo';
  const attributes = attributesOf(props, BUTTON, OWN);
  if (!attributes) return <FullPressable {...props} />;
  const press = (event: MouseEvent) => {
    // A button inside another must not press both.
    event.stopPropagation();
    props.onPress?.(event as unknown as GestureResponderEvent);
  };
  const disabled = props.disabled || undefined;
  return (
    <button type="button" disabled={disabled} aria-disabled={disabled} onClick={press} {...attributes} />
  );
}
