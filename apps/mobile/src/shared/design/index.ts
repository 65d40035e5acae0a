export * from './icons';
export * from './palette';
export * from './theme';
export * from './tokens';
export * from './tones';
