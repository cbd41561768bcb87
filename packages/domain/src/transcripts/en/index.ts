export * from './dosing';
export * from './emergency';
export * from './media';
export * from './replies';
export * from './requests';
export * from './tasks';
