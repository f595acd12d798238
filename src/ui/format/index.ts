export * from './addLineBreakHints';
export * from './duration';
export * from './quantity';
export * from './time';
export * from './joinDetails';
