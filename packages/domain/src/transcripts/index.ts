export * from './classifyIntent';
export * from './classifyMediaCommand';
export * from './classifyReply';
export * from './containsDosingAdvice';
export * from './extractTodoText';
export * from './classifyAnswer';
