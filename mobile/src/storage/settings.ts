import { DEFAULT_VOICE, type Voice } from '@multitool/contract';
import type { LanguageChoice } from '../i18n/locale.ts';
import type { Kept } from './kept-values.ts';

export const LANGUAGE: Kept<LanguageChoice> = { key: 'settings/language', initial: 'system' };

export const VOICE: Kept<Voice> = { key: 'settings/voice', initial: DEFAULT_VOICE };

/** The model providers that the user has agreed to send things to. */
export const CONSENTED_PROVIDERS: Kept<string[]> = { key: 'settings/consent', initial: [] };
