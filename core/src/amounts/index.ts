export * from './decimal';
export * from './format';
export { currencyStyle, languageOf, localeWithMarks, numberStyle } from './number-style';
export * from './read-amount';
export * from './schemas';
export * from './money';
