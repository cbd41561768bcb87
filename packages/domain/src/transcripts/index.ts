export * from './classifyAnswer';
export * from './classifyIntent';
export * from './classifyMediaCommand';
export * from './classifyReply';
export * from './containsDosingAdvice';
export * from './extractTodoText';
export { MEDIA_COMMANDS } from './phraseTables';
export type { Intent, MediaCommand } from './phraseTables';
export type { DueReminder } from './isAboutReminder';
