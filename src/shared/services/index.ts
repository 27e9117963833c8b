export type * from './billing';
export type * from './contacts';
export type * from './database';
export type * from './deviceLock';
export * from './media';
export { ServicesContext, useServices } from './ServicesContext';
export type * from './uploadFiles';
export type * from './push';
export type * from './types';
