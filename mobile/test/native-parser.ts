import { readFileSync } from 'node:fs';

// The library compiles the parser that it runs on phones to WebAssembly too, but does not export it.
const PARSER = 'node_modules/react-native-enriched-markdown/src/web/wasm/md4c.js';
const FLAGS = {
  underline: 0,
  maths: 1,
  superscript: 0,
  subscript: 0,
  highlight: 0,
  hardBreaks: 0,
  blankLines: 0,
  admonitions: 1,
  autolinks: 1,
};

function outline({ type, content = '', attributes, children = [] }) {
  if (type === 'Text') return content;
  const inside = content + children.map(outline).join('');
  const detail = attributes?.url ?? attributes?.start;
  return type === 'Document' ? inside : `⟨${type}${detail ? `:${detail}` : ''} ${inside}⟩`;
}

/** Its result shows how the native view reads Markdown, as `⟨Paragraph ⟨Strong Hi⟩⟩`. */
export async function loadNativeParser() {
  const createModule = new Function(`${readFileSync(PARSER, 'utf8')}\nreturn createMd4cModule;`)();
  const flags = Object.values(FLAGS);
  const parse = (await createModule()).cwrap('parseMarkdown', 'string', [
    'string',
    ...flags.map(() => 'number'),
  ]);
  return (markdown) => outline(JSON.parse(parse(markdown, ...flags)));
}
