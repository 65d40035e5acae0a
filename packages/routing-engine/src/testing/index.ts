export * from './buildTestNetwork';
