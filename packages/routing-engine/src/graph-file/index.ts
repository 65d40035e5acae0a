export * from './graphFile';
