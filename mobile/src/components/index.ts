export * from './brand/logo';

export * from './controls/button';
export * from './controls/filter-chip';
export * from './controls/icon-button';
export * from './controls/scrub-area';
export * from './controls/segmented-control';
export * from './controls/switch';
export * from './controls/touchable';

export * from './fields/amount-field';
export * from './fields/amount-problem';
export * from './fields/date-field';
export { FieldError, FieldFrame } from './fields/field';
export * from './fields/field-row';
export * from './fields/text-field';

export * from './icon/icon';
export type { IconName } from './icon/icon-names';

export * from './overlays/confirm-discard';
export { choose, confirm } from './overlays/dialog';
export * from './overlays/overflow-menu';
export * from './overlays/store-or-warn';
export * from './overlays/sheet';
export { useSheetTyping } from './overlays/sheet-typing';
export { dismissToast, ScreenToastDock, toast } from './overlays/toast';

export * from './screens/app-frame';
export * from './screens/header-bar';
export * from './screens/long-list';
export { Page } from './screens/page';
export * from './screens/screen';
export * from './screens/tab-bar';
export * from './screens/tab-screen';

export * from './surfaces/banner';
export * from './surfaces/card';
export * from './surfaces/chip';
export * from './surfaces/empty-state';
export * from './surfaces/group';
export * from './surfaces/loading';
export * from './surfaces/tile';
export * from './surfaces/value-line';

export * from './text/one-line-text';
export * from './text/signed-figure';
export * from './text/text';
export * from './text/use-text-scale';
export * from './text/use-text-width';

export * from './theme/cn';
export { toneOf, type Tone } from './theme/tone';
export * from './theme/use-colors';
export { useReducedMotion } from './theme/motion';
export * from './timing/drawn-later';
export * from './timing/use-has-settled';
export * from './timing/use-is-past-first-frame';
export * from './timing/use-trailing';
