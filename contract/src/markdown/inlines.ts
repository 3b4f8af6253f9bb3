import type { Token } from 'markdown-it';
import type { Citation } from '../tools/writing.ts';
import { isSafeLink } from './links.ts';
import type { Inline, Style } from './tree.ts';

export type Sources = ReadonlyMap<string, Citation>;
type Wrapper = Extract<Inline, { children: Inline[] }>;

const STYLES: Record<string, Style> = { strong: 'strong', em: 'emphasis', s: 'strike' };

function wrapperFrom(token: Token): Wrapper | undefined {
  const style = STYLES[token.tag];
  if (style) return { type: style, children: [] };
  const url = String(token.attrGet('href'));
  return isSafeLink(url) ? { type: 'link', url, children: [] } : undefined;
}

/** An image becomes a link to itself: loading it would tell its host what the user is reading. */
function imageFrom(token: Token, insideLink: boolean): Inline {
  const url = String(token.attrGet('src'));
  const description = (token.children ?? []).map(({ content }) => content).join('');
  if (!isSafeLink(url)) return { type: 'text', text: description };
  const label: Inline = { type: 'text', text: description || url };
  return insideLink ? label : { type: 'link', url, children: [label] };
}

function leafFrom({ type, content }: Token, sources: Sources): Inline {
  const citation = type === 'citation' && sources.get(content);
  if (citation) return { type: 'citation', citation };
  switch (type) {
    case 'code_inline':
      return { type: 'code', text: content };
    case 'maths':
    case 'display_maths':
      return { type: 'maths', tex: content, display: type === 'display_maths' };
    // Models never wrap their lines, so a new line is meant: an address, a verse, a signature.
    case 'softbreak':
    case 'hardbreak':
      return { type: 'break' };
    default:
      return { type: 'text', text: content };
  }
}

/** A style inside the same style adds nothing and is left out, which bounds the tree's depth. */
export function inlinesFrom(tokens: Token[], sources: Sources): Inline[] {
  const inlines: Inline[] = [];
  const open: { wrapper: Wrapper; depth: number }[] = [];
  const isOpen = (type: Wrapper['type']) => open.some(({ wrapper }) => wrapper.type === type);
  let depth = 0;

  for (const token of tokens) {
    const siblings = open.at(-1)?.wrapper.children ?? inlines;
    if (token.nesting === 1) {
      const wrapper = wrapperFrom(token);
      if (wrapper && !isOpen(wrapper.type)) {
        siblings.push(wrapper);
        open.push({ wrapper, depth: depth + 1 });
      }
    } else if (token.nesting === -1) {
      if (open.at(-1)?.depth === depth) open.pop();
    } else if (token.type === 'image') {
      siblings.push(imageFrom(token, isOpen('link')));
    } else if (token.type !== 'text' || token.content) {
      siblings.push(leafFrom(token, sources));
    }
    depth += token.nesting;
  }
  return inlines;
}
