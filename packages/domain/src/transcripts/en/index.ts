export * from './media';
export * from './replies';
export * from './requests';
export * from './safety';
export * from './tasks';
