export type * from './callVideo';
export type * from './platformAdapters';
