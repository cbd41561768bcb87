export type * from './platformAdapters';
