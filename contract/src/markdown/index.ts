export { isSafeLink, siteOf } from './links.ts';
export { parseMarkdown } from './parse.ts';
export { directionOfBlocks, plainText, spokenText, titleOf } from './plain-text.ts';
export type * from './tree.ts';
