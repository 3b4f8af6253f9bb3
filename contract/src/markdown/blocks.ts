import type { Token } from 'markdown-it';
import { inlinesFrom, type Sources } from './inlines.ts';
import { paragraphsFrom } from './paragraphs.ts';
import type { Alignment, Block, Cell, Inline, ListItem } from './tree.ts';

/** A token, with what lies between it and its closing token. */
interface Branch {
  token: Token;
  branches: Branch[];
  inlines: Inline[];
}

const TASK_BOX = /^\[([ xX])\] /;
const ALIGNMENTS: Record<string, Alignment> = {
  'text-align:center': 'center',
  'text-align:right': 'end',
};

export function blocksFrom(tokens: Token[], sources: Sources): Block[] {
  const roots: Branch[] = [];
  const open: Branch[] = [];
  for (const token of tokens) {
    const parent = open.at(-1);
    if (token.nesting === -1) {
      open.pop();
    } else if (parent && token.children) {
      parent.inlines = inlinesFrom(token.children, sources);
    } else {
      const branch: Branch = { token, branches: [], inlines: [] };
      (parent?.branches ?? roots).push(branch);
      if (token.nesting === 1) open.push(branch);
    }
  }
  return roots.flatMap(blockFrom);
}

function blockFrom({ token, branches, inlines }: Branch): Block | Block[] {
  switch (token.type) {
    case 'heading_open':
      return { type: 'heading', level: Number(token.tag.slice(1)), children: inlines };
    case 'fence':
    case 'code_block':
      return codeFrom(token);
    case 'display_maths':
      return { type: 'maths', tex: token.content };
    case 'blockquote_open':
      return { type: 'quote', blocks: branches.flatMap(blockFrom) };
    case 'hr':
      return { type: 'rule' };
    case 'bullet_list_open':
      return { type: 'list', items: branches.map(itemFrom) };
    case 'ordered_list_open': {
      const start = Number(token.attrGet('start') ?? 1);
      return { type: 'list', start, items: branches.map(itemFrom) };
    }
    case 'table_open': {
      const [header = [], ...rows] = branches
        .flatMap((section) => section.branches)
        .map((row) => row.branches.map(cellFrom));
      return { type: 'table', header, rows };
    }
    default:
      return paragraphsFrom(inlines);
  }
}

function codeFrom({ info, content }: Token): Block {
  const language = /^[\w+#.-]+/.exec(info.trim())?.[0] ?? '';
  const text = content.replace(/\n$/, '');
  return language === 'math' ? { type: 'maths', tex: text } : { type: 'code', language, text };
}

function itemFrom({ branches }: Branch): ListItem {
  const blocks = branches.flatMap(blockFrom);
  const opening = blocks[0]?.type === 'paragraph' ? blocks[0].children[0] : undefined;
  if (opening?.type !== 'text') return { blocks };
  const tick = TASK_BOX.exec(opening.text)?.[1];
  if (!tick) return { blocks };
  opening.text = opening.text.replace(TASK_BOX, '');
  return { checked: tick !== ' ', blocks };
}

function cellFrom({ token, inlines }: Branch): Cell {
  const align = ALIGNMENTS[String(token.attrGet('style'))] ?? 'start';
  return { align, children: inlines.flatMap(withLineBreaks) };
}

/** A cell has no way to start a new line but `<br>`. */
function withLineBreaks(inline: Inline): Inline[] {
  if ('children' in inline) {
    return [{ ...inline, children: inline.children.flatMap(withLineBreaks) }];
  }
  if (inline.type !== 'text') return [inline];
  return inline.text
    .split(/<br ?\/?>/i)
    .flatMap((text): Inline[] => [{ type: 'break' }, { type: 'text', text }])
    .slice(1);
}
