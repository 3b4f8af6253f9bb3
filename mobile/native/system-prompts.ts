import { globSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import type english from '../src/i18n/locales/en.ts';

const CATALOGUES = join(import.meta.dirname, '../src/i18n/locales');

// An app config cannot await an import.
const require = createRequire(import.meta.url);

export function catalogueLanguages(): string[] {
  return globSync('??.ts', { cwd: CATALOGUES })
    .map((file) => basename(file, '.ts'))
    .sort();
}

/** What iOS says when it asks for each permission. Android words its own prompts. */
export function systemPrompts(language: string): Record<string, string> {
  const catalogue = require(join(CATALOGUES, `${language}.ts`)) as { default: typeof english };
  const { camera, microphone, photos, savePhotos } = catalogue.default.systemPrompts;
  return {
    NSCameraUsageDescription: camera,
    NSMicrophoneUsageDescription: microphone,
    NSPhotoLibraryUsageDescription: photos,
    NSPhotoLibraryAddUsageDescription: savePhotos,
  };
}
