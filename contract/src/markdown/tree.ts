import type { Citation } from '../tools/writing.ts';

export type Style = 'strong' | 'emphasis' | 'strike';

/** There is no node for HTML or for an image, so nothing made from a tree can run or load. */
export type Inline =
  | { type: 'text' | 'code'; text: string }
  | { type: 'maths'; tex: string; display: boolean }
  | { type: 'break' }
  | { type: 'citation'; citation: Citation }
  | { type: Style; children: Inline[] }
  | { type: 'link'; url: string; children: Inline[] };

export interface ListItem {
  /** Set on the items of a task list. */
  checked?: boolean;
  blocks: Block[];
}

export interface List {
  type: 'list';
  /** The first number. A list with bullets has none. */
  start?: number;
  items: ListItem[];
}

export type Alignment = 'start' | 'center' | 'end';

export interface Cell {
  align: Alignment;
  children: Inline[];
}

export interface Table {
  type: 'table';
  header: Cell[];
  rows: Cell[][];
}

export type Block =
  | { type: 'paragraph'; children: Inline[] }
  | { type: 'heading'; level: number; children: Inline[] }
  | { type: 'code'; language: string; text: string }
  | { type: 'maths'; tex: string }
  | { type: 'quote'; blocks: Block[] }
  | { type: 'rule' }
  | List
  | Table;
