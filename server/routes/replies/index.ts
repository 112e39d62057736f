// What the API replies with. Each export is a named schema in its description. The app imports none of them.
export * from './courses';
export * from './entries';
export * from './games';
export * from './league';
export * from './people';
export * from './rounds';
export { nothing } from './shape';
export * from './stats';
export * from './sync';
export * from './trips';
