import {
  paragraphsFrom,
  textOfInlines,
  type Block,
  type Inline,
  type List,
  type ListItem,
} from '@multitool/contract/markdown';

const FORMULA_CHARACTERS_ON_A_LINE = 32;

/**
 * Lifts formulas and tables to where the native view lets them scroll. Inside a line or a list it
 * clips a wide formula, and it draws no table there at all.
 */
export function liftWideBlocks(blocks: Block[], fontScale: number): Block[] {
  function holdsWideFormula(inline: Inline): boolean {
    if ('children' in inline) return inline.children.some(holdsWideFormula);
    if (inline.type !== 'maths') return false;
    return textOfInlines([inline]).length * fontScale > FORMULA_CHARACTERS_ON_A_LINE;
  }

  function displayIfWide(inline: Inline): Inline[] {
    if (inline.type === 'link' || !holdsWideFormula(inline)) return [inline];
    if (inline.type === 'maths') return [{ ...inline, display: true }];
    // Bold or italics cannot span two blocks, so they give way.
    return 'children' in inline ? inline.children.flatMap(displayIfWide) : [inline];
  }

  const lift = (block: Block): Block[] => {
    switch (block.type) {
      case 'paragraph':
        return paragraphsFrom(block.children.flatMap(displayIfWide));
      case 'quote': {
        const inside = block.blocks.flatMap(lift);
        return inside.some(({ type }) => type === 'maths')
          ? inside
          : [{ ...block, blocks: inside }];
      }
      case 'list': {
        const items = block.items.map((item) => ({ ...item, blocks: item.blocks.flatMap(lift) }));
        return items.some(holdsWideBlock) ? unindented({ ...block, items }) : [{ ...block, items }];
      }
      default:
        return [block];
    }
  };
  return blocks.flatMap(lift);
}

const holdsWideBlock = ({ blocks }: ListItem) =>
  blocks.some(({ type }) => type === 'maths' || type === 'table');

/** A list as plain paragraphs, each item led by its marker. */
function unindented({ start, items }: List): Block[] {
  return items.flatMap(({ checked, blocks }, index): Block[] => {
    const box = checked ? '☑' : '☐';
    const bullet = checked === undefined ? '•' : box;
    const text = start === undefined ? bullet : `${start + index}.`;
    const marker: Inline = { type: 'strong', children: [{ type: 'text', text }] };
    const [first, ...rest] = blocks;
    if (first?.type !== 'paragraph') return [{ type: 'paragraph', children: [marker] }, ...blocks];
    return [
      { ...first, children: [marker, { type: 'text', text: ' ' }, ...first.children] },
      ...rest,
    ];
  });
}
