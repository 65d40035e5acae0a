export * from './createTestPhone';
export * from './launchApp';
export * from './userActions';
