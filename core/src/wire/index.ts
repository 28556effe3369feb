export * from './account';
export * from './auth';
export * from './errors';
export * from './limits';
