export * from './frames';
export * from './merge';
export * from './tables';
