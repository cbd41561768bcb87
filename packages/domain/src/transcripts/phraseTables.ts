import type { Phrases, SearchRule } from './phraseMatcher';

/** Replies to "Have you done it?". */
export interface ReplyPhrases {
  /** States that the task is done, and so needs no question before it. */
  completion: Phrases;
  /** Means "done" only as an answer to the question. */
  affirmation: Phrases;
  snooze: Phrases;
  decline: Phrases;
  /** Politeness and hesitation, which may accompany any utterance and mean nothing alone. */
  filler: Phrases;
}

/** Answers to an offer such as "Shall I add it?", beyond the affirmations and declines. */
export interface AnswerPhrases {
  acceptance: Phrases;
  refusal: Phrases;
}

export interface SafetyRules {
  emergency: SearchRule;
  /** A question about how much, when or whether to take a medicine. */
  dosing: SearchRule;
  /** A statement that answers such a question. */
  dosingAdvice: SearchRule;
}

/** In order of precedence: the first intent whose rule matches wins. */
export const REQUEST_INTENTS = [
  'checkConfirmation',
  'addTodo',
  'listTodos',
  'listReminders',
  'skipTrack',
  'changeVolume',
  'requestCall',
  'getWeather',
  'getTime',
  'getDate',
  'help',
  'goodbye',
  'thanks',
  'greeting',
] as const;
type RequestIntent = (typeof REQUEST_INTENTS)[number];
export type RequestRules = Record<RequestIntent, SearchRule>;

export type Intent = 'emergency' | 'dosing' | RequestIntent | 'chat';

export const MEDIA_COMMANDS = ['play', 'pause', 'next', 'louder', 'quieter'] as const;
export type MediaCommand = (typeof MEDIA_COMMANDS)[number];
export type MediaPhrases = Record<MediaCommand, Phrases>;

/** Patterns over the untokenized transcript, because a to-do keeps its original spelling. */
export interface TodoPatterns {
  /** The first pattern that matches supplies the text as its group 1. */
  requests: RegExp[];
  /** Politeness around the text, which is removed. */
  padding: RegExp;
  /** A text that names no item, such as "something". */
  placeholder: RegExp;
}

export interface PhraseTables {
  replies: ReplyPhrases;
  answers: AnswerPhrases;
  safety: SafetyRules;
  requests: RequestRules;
  media: MediaPhrases;
  todos: TodoPatterns;
}
