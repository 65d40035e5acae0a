export * from './matchLine';
