export * from './coordinates';
export * from './lineProjection';
export * from './measuredLine';
export * from './sphere';
