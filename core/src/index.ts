export * from './amounts';
export * from './plan';
export * from './trade';
export * from './wire';
