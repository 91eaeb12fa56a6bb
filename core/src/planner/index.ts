export * from './choices';
export * from './days';
export * from './edits';
