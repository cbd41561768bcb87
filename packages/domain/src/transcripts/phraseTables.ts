import type { Phrases } from './phraseAutomaton';
import type { SearchRule } from './phraseMatcher';

/** Replies to "Have you done it?". */
export interface ReplyPhrases {
  /** States that the task is done, and so needs no question before it. */
  completion: Phrases;
  /** Means "done" only as an answer to the question. */
  affirmation: Phrases;
  snooze: Phrases;
  decline: Phrases;
  /** Thanks and forms of address, which may accompany any utterance and mean nothing alone. */
  courtesy: Phrases;
  /** Like `courtesy`, but makes a bare affirmation doubtful: "yes please", "hello, yes". */
  filler: Phrases;
  /** "But", which never occurs in a confirmation. */
  contrast: Phrases;
  /** Consists of confirming phrases, but has another meaning: "well done". */
  idioms: Phrases;
}

/** In order of precedence, so that "blood pressure pill" is a medicine. */
export const TASK_KINDS = [
  'medicine',
  'measurement',
  'pet',
  'housework',
  'exercise',
  'meal',
  'drink',
  'personalCare',
] as const;
export type TaskKind = (typeof TASK_KINDS)[number];

export const DAY_PERIODS = ['morning', 'afternoon', 'evening'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

/** What a completion statement or a reminder's title is about. */
export interface TaskRules {
  kinds: Record<TaskKind, SearchRule>;
  dayPeriods: Record<DayPeriod, SearchRule>;
  /** Wording of a regular health task ("my walk"), which confirms when no reminder is given. */
  careRoutine: SearchRule;
}

/** Answers to an offer such as "Shall I add it?", beyond the affirmations and declines. */
export interface AnswerPhrases {
  acceptance: Phrases;
  refusal: Phrases;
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
  tasks: TaskRules;
  answers: AnswerPhrases;
  emergency: SearchRule;
  /** A question about how much, when or whether to take a medicine. */
  dosing: SearchRule;
  /** A statement that answers such a question. */
  dosingAdvice: SearchRule;
  requests: RequestRules;
  media: MediaPhrases;
  todos: TodoPatterns;
}
