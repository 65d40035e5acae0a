export * from './labels';
export * from './quantities';
