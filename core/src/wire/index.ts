export * from './account';
export * from './auth';
export * from './charts';
export * from './errors';
export * from './feed';
export * from './limits';
export * from './sync';
