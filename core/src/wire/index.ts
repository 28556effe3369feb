export * from './account';
export * from './auth';
export * from './errors';
export * from './feed';
export * from './limits';
export * from './sync';
