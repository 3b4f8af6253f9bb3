import { requiredContext } from '../ui/required-context.ts';

/** The addresses that a build is made for. */
export interface Config {
  backendUrl: string;
  termsUrl: string;
  privacyUrl: string;
  supportUrl: string;
}

export const [ConfigContext, useConfig] = requiredContext<Config>('The configuration');
