export * from './adding';
export * from './editing';
export * from './list';
export * from './offers';
export * from './shopping';
export * from './typing';
