export type * from './courses';
export type * from './entries';
export type * from './people';
export type * from './rounds';
export type * from './sync';
export * from './weather';
