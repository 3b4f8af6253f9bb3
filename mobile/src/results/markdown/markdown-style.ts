import type { MarkdownStyle } from 'react-native-enriched-markdown';
import { radius, space, typography, type Colors } from '../../ui/theme.ts';
import { CITATION_SCHEME } from './native-markdown.ts';

const CODE = { fontSize: 14, lineHeight: 21 };
const TABLE = { fontSize: 15, lineHeight: 22 };
const FORMULA_SIZE = 18;

function syntaxColors({ accent, create, write, speak, muted }: Colors) {
  return {
    keyword: create,
    tag: create,
    string: write,
    number: speak,
    constant: speak,
    type: speak,
    function: accent,
    property: accent,
    attribute: accent,
    comment: muted,
  };
}

export function markdownStyle(colors: Colors): MarkdownStyle {
  const block = { color: colors.text, marginTop: 0, marginBottom: space.md };
  const prose = { ...typography.body, ...block };
  const heading = { color: colors.text, marginTop: space.sm, marginBottom: space.sm };
  const minorHeading = { ...typography.strong, ...heading };
  const panel = { ...block, borderColor: colors.line, borderWidth: 1, borderRadius: radius.small };

  return {
    paragraph: prose,
    h1: { ...typography.title, ...heading },
    h2: { ...typography.heading, ...heading, fontWeight: '700' },
    h3: minorHeading,
    h4: minorHeading,
    h5: minorHeading,
    h6: minorHeading,
    list: {
      ...prose,
      bulletColor: colors.muted,
      bulletSize: 5,
      markerColor: colors.text,
      itemSpacing: space.sm,
    },
    taskList: {
      checkedColor: colors.accent,
      checkmarkColor: colors.onAccent,
      checkedTextColor: colors.text,
      borderColor: colors.muted,
    },
    blockquote: {
      ...prose,
      color: colors.muted,
      borderColor: colors.accent,
      backgroundColor: 'transparent',
      gapWidth: space.md,
    },
    thematicBreak: { color: colors.line, marginTop: space.sm, marginBottom: space.lg },
    strikethrough: { color: colors.muted },
    link: { color: colors.accent, underline: true },
    linkVariants: {
      [`^${CITATION_SCHEME}`]: {
        underline: false,
        backgroundColor: colors.accentSoft,
        pill: { borderRadius: space.sm, paddingHorizontal: 2, paddingVertical: 0, borderWidth: 0 },
      },
    },
    code: {
      fontSize: CODE.fontSize,
      color: colors.text,
      backgroundColor: colors.card,
      borderColor: colors.line,
    },
    codeBlock: {
      ...CODE,
      ...panel,
      backgroundColor: colors.card,
      padding: space.md,
      syntaxColors: syntaxColors(colors),
    },
    table: {
      ...TABLE,
      ...panel,
      headerTextColor: colors.text,
      headerBackgroundColor: colors.card,
      rowEvenBackgroundColor: colors.card,
      rowOddBackgroundColor: colors.card,
      cellPaddingHorizontal: space.md,
      cellPaddingVertical: space.sm,
    },
    math: { ...block, fontSize: FORMULA_SIZE, backgroundColor: 'transparent', padding: space.xs },
    inlineMath: { color: colors.text },
  };
}
