export * from './buildTestNetwork';
export * from './findNodePath';
export * from './shortcutNetworks';
