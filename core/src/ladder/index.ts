export * from './geometry';
export * from './live';
export * from './outcomes';
export * from './preview';
export * from './prices';
export * from './review';
export * from './templates';
export * from './weights';
