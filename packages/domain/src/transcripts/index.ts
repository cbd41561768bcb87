export * from './classifyReply';
