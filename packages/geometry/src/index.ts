export * from './ascent';
export * from './boundingBox';
export * from './coordinates';
export * from './distance';
export * from './line';
export * from './mercator';
export * from './projection';
export * from './tileCoverage';
