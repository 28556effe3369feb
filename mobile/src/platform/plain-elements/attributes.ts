// Most views, texts and buttons have only a class, a name and children. react-native-web runs each through two
// components and a dozen hooks, for layout and gesture events that they never use. metro.config.js gives the app's
// own files the twins in this folder, which draw those as bare elements and leave the rest to the library.
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

/** Props that are DOM attributes as they stand, besides `aria-*`. */
const AS_THEY_ARE = new Set(['children', 'id', 'role', 'tabIndex']);
/** Props that are translated here, or that only a phone reads. */
const HANDLED = new Set([
  'className',
  'style',
  'testID',
  'accessible',
  'accessibilityHint',
  'onAccessibilityEscape',
  'maxFontSizeMultiplier',
]);

interface Props {
  className?: string;
  style?: unknown;
  testID?: string;
}

/** The library's own resolver, which gives the class names and the inline rest of a style. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, object | null];

/** A class in the library's lowest layer, which any other class or style overrides. */
export function baseClass(name: string, style: object): string {
  return resolve([
    StyleSheet.create({ [`${name}$raw`]: style as TextStyle })[`${name}$raw`] as StyleProp<TextStyle>,
  ])[0];
}

/**
 * The attributes of a bare element, or null if a prop needs the library. `own` names those that the caller handles.
 * It goes by which props are written and never by their values, since a change of mind would remount the children.
 */
export function attributesOf(
  props: Props,
  base: string,
  own: readonly string[] = [],
): Record<string, unknown> | null {
  const attributes: Record<string, unknown> = { 'data-testid': props.testID };
  for (const name in props) {
    if (AS_THEY_ARE.has(name) || name.startsWith('aria-')) attributes[name] = props[name as keyof Props];
    else if (!HANDLED.has(name) && !own.includes(name)) return null;
  }
  let className = props.className ? `${base} ${props.className}` : base;
  if (props.style) {
    const [classes, inline] = resolve([props.style]);
    if (classes) className += ` ${classes}`;
    attributes.style = inline;
  }
  attributes.className = className;
  return attributes;
}
