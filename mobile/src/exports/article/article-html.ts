import type { Direction } from '@multitool/contract';
import {
  directionOfInlines,
  type Block,
  type Cell,
  type Inline,
  type List,
  type Table,
} from '@multitool/contract/markdown';
import { escapeHtml, htmlPage } from '../html.ts';
import { nonLatinLanguageOf } from '../script.ts';
import { articleCss } from './article-css.ts';
import { contentOf, type Article, type Paper } from './article.ts';
import { codeHtml, formulaHtml } from './formula-html.ts';

const STYLE_TAGS = { strong: 'strong', emphasis: 'em', strike: 's' };

/** The page that is printed as an article's PDF. */
export function articleHtml(article: Article, paper: Paper): string {
  const { parts, direction } = contentOf(article);
  return htmlPage({
    title: article.title,
    direction,
    language: nonLatinLanguageOf(article.text),
    viewportWidth: paper.width,
    css: articleCss(paper),
    body: parts.map((part) => blockHtml(part.block, part.direction)).join('\n'),
  });
}

function blockHtml(block: Block, direction: Direction): string {
  const element = (tag: string, inside: string) => `<${tag} dir="${direction}">${inside}</${tag}>`;
  switch (block.type) {
    case 'paragraph':
      return element('p', inlinesHtml(block.children));
    case 'heading':
      return element(`h${block.level}`, inlinesHtml(block.children));
    case 'code':
      return `<pre dir="ltr">${escapeHtml(block.text)}</pre>`;
    case 'maths':
      return `<div class="formula">${formulaHtml(block.tex, { displayMode: true })}</div>`;
    case 'quote':
      return element('blockquote', blocksHtml(block.blocks, direction));
    case 'rule':
      return '<hr>';
    case 'list':
      return element(block.start === undefined ? 'ul' : 'ol', itemsHtml(block, direction));
    case 'table':
      return element('table', rowsHtml(block, direction));
  }
}

function blocksHtml(blocks: Block[], direction: Direction): string {
  return blocks.map((block) => blockHtml(block, direction)).join('');
}

function itemsHtml({ start, items }: List, direction: Direction): string {
  return items
    .map(({ checked, blocks }, index) => {
      const number = start === undefined ? '' : ` value="${start + index}"`;
      const box = checked === undefined ? '' : ` class="${checked ? 'done' : 'open'}"`;
      return `<li${number}${box}>${blocksHtml(blocks, direction)}</li>`;
    })
    .join('');
}

function rowsHtml({ header, rows }: Table, direction: Direction): string {
  const cellHtml = (tag: string, { align, children }: Cell) =>
    `<${tag} style="text-align: ${align}">` +
    `<span dir="${directionOfInlines(children, direction)}">${inlinesHtml(children)}</span></${tag}>`;
  const rowHtml = (tag: string, row: Cell[]) =>
    `<tr>${row.map((cell) => cellHtml(tag, cell)).join('')}</tr>`;
  return `<thead>${rowHtml('th', header)}</thead>${rows.map((row) => rowHtml('td', row)).join('')}`;
}

function inlinesHtml(inlines: Inline[]): string {
  return inlines.map(inlineHtml).join('');
}

function inlineHtml(inline: Inline): string {
  switch (inline.type) {
    case 'text':
      return escapeHtml(inline.text);
    case 'code':
      return codeHtml(inline.text);
    case 'maths':
      return formulaHtml(inline.tex, { displayMode: false });
    case 'break':
      return '<br>';
    case 'citation':
      return `<sup>${linkHtml(inline.citation.url, `[${inline.citation.index}]`)}</sup>`;
    case 'link':
      return linkHtml(inline.url, inlinesHtml(inline.children));
    default: {
      const tag = STYLE_TAGS[inline.type];
      return `<${tag}>${inlinesHtml(inline.children)}</${tag}>`;
    }
  }
}

const linkHtml = (url: string, label: string) => `<a href="${escapeHtml(url)}">${label}</a>`;
