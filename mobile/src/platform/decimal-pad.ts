import { Platform } from 'react-native';

/** Whether number fields are typed on a pad with one mark key, and not on a keyboard that can group thousands. */
export const hasDecimalPad = Platform.OS !== 'web' || /iPhone|Android/.test(navigator.userAgent);
