export * from './quantities';
export * from './units';
