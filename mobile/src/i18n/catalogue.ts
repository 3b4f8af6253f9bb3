import type en from './locales/en.ts';

type English = typeof en;
type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many';

/** English's keys, with whichever plural forms the language has. */
type Translation<Source> = {
  [
    Key in keyof Source as Key extends `${string}_${PluralForm}` ? never : Key
  ]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & {
  [
    Key in keyof Source as Key extends `${infer Stem}_other` ? `${Stem}_${PluralForm}` : never
  ]?: string;
};

export type Catalogue = Translation<English>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}
