export * from './coordinates';
export * from './measuredLine';
export * from './sphere';
