import { Registration, type InstallRequest } from '@multitool/contract';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import type { Secrets } from '../device/secrets.ts';
import { requestJson } from './http.ts';

const INSTALL_SECRET = 'install';

export type Install = InstallRequest & Registration & { createdAt: string };

export interface Identity {
  /** This phone's install, which is registered the first time that it is needed. */
  install: () => Promise<Install>;
  /** Drops an install that the server no longer knows, unless it has been replaced already. */
  forget: (token: string) => Promise<void>;
}

interface IdentityOptions {
  backendUrl: string;
  secrets: Secrets;
  locale: () => string;
  onRegistered: () => Promise<void>;
}

export async function storedInstall(secrets: Secrets): Promise<Install | null> {
  const stored = await secrets.get(INSTALL_SECRET);
  return stored === null ? null : (JSON.parse(stored) as Install);
}

export function createIdentity({
  backendUrl,
  secrets,
  locale,
  onRegistered,
}: IdentityOptions): Identity {
  const lock = new Mutex();
  let current: Install | null = null;

  async function register(): Promise<Install> {
    const body = { installId: randomUUID(), locale: locale() };
    const answer = await requestJson({ method: 'POST', url: `${backendUrl}/v1/installs`, body });
    const install = { ...body, ...Registration.parse(answer), createdAt: new Date().toISOString() };
    await onRegistered();
    await secrets.set(INSTALL_SECRET, JSON.stringify(install));
    return install;
  }

  return {
    install: () =>
      lock.runExclusive(async () => {
        current ??= (await storedInstall(secrets)) ?? (await register());
        return current;
      }),
    forget: (token) =>
      lock.runExclusive(async () => {
        if (current?.token !== token) return;
        await secrets.remove(INSTALL_SECRET);
        current = null;
      }),
  };
}
