export * from './geometry';
export * from './outcomes';
export * from './preview';
export * from './prices';
export * from './templates';
export * from './weights';
