export * from './assertions';
export * from './locators';
export * from './phone';
export * from './server';
export * from './session';
