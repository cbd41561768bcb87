import type { Locale } from '../i18n/locale';
import * as en from './en';
import * as es from './es';
import type { PhraseTables } from './phraseTables';
import * as zh from './zh';

export const LANGUAGES: Record<Locale, PhraseTables> = { en, es, zh };
