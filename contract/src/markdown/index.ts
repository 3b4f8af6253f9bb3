export { isSafeLink, siteOf, siteOfSource } from './links.ts';
export { paragraphsFrom } from './paragraphs.ts';
export { parseMarkdown } from './parse.ts';
export * from './plain-text.ts';
export type * from './tree.ts';
export { writeMarkdown } from './write.ts';
