/** A document is kept in sections, so that a keystroke costs the work of one. */
export interface DocumentSection {
  /** Of the heading. 0 is text that has none, as in a letter. */
  level: number;
  heading: string;
  /** Markdown. */
  body: string;
}

const HEADING = /^(#{1,6}) +(.*)$/;
const FENCE = /^\s*(```|~~~)/;

export function sectionsOf(markdown: string): DocumentSection[] {
  let current: DocumentSection = { level: 0, heading: '', body: '' };
  const sections = [current];
  let insideCode = false;
  for (const line of markdown.split(/\r?\n/)) {
    if (FENCE.test(line)) insideCode = !insideCode;
    const [, signs, heading = ''] = (insideCode ? null : HEADING.exec(line)) ?? [];
    if (signs) {
      current = { level: signs.length, heading, body: '' };
      sections.push(current);
    } else {
      current.body += `${line}\n`;
    }
  }
  return sections
    .map((section) => ({ ...section, body: section.body.replace(/^\n+/, '').trimEnd() }))
    .filter(({ level, body }) => level > 0 || body !== '');
}

/** A heading or a text that the user has emptied is left out. */
export function markdownOf(sections: DocumentSection[]): string {
  return sections
    .flatMap(({ level, heading, body }) => [
      heading.trim() && `${'#'.repeat(level)} ${heading.replace(/\s*\n\s*/g, ' ')}`,
      body.trimEnd(),
    ])
    .filter(Boolean)
    .join('\n\n');
}
