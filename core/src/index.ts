export * from './amounts';
export * from './backup';
export * from './card';
export * from './ladder';
export * from './figures';
export * from './plan';
export * from './trade';
export * from './wire';
