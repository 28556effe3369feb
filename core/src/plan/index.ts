export * from './fees';
export * from './levels';
export * from './plan';
export * from './problems';
export * from './settings';
export * from './sizing';
export * from './split';
