export * from './backup-of';
export * from './closed-trade';
export * from './example-backup';
export * from './generate-journal';
export * from './plan-oracle';
export * from './random-plan';
export * from './seeded-random';
export * from './trade-script';
