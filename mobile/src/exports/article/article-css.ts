import { INK } from '../ink.ts';
import type { Paper } from './article.ts';

const IS_IOS = '(-webkit-touch-callout: none)';

// Temml marks these with classes, since Android's web view draws no MathML enclosures.
const MATHS_CSS = `
math { font-family: 'STIX Two Math', math; font-size: 1.1em; direction: ltr; unicode-bidi: isolate; }
.formula { display: flex; margin: 0.9em 0; break-inside: avoid; }
.formula > * { margin-inline: auto; }
.tml-left { text-align: -webkit-left; }
.tml-right { text-align: -webkit-right; }
.tml-prime { font-feature-settings: 'ss04'; }
@supports not ${IS_IOS} {
  menclose { position: relative; }
  .tml-fbox { border: 1px solid; padding: 0.25em; }
  .tml-overline { border-top: 1px solid; padding-top: 0.1em; }
  .tml-underline { border-bottom: 1px solid; padding-bottom: 0.1em; }
  .tml-cancel { position: absolute; inset: 50% 0 auto; width: 100%; border-top: 1px solid; rotate: -30deg; }
}`;

/** iOS takes its margins from the print call, and Android takes them from the page. */
export const articleCss = ({ margin }: Paper) => `
@supports not ${IS_IOS} { @page { margin: ${margin}pt; } }
body { font: 11pt/1.55 -apple-system, Roboto, Arial, sans-serif; color: #${INK.text}; }
h1, h2, h3, h4, h5, h6 { margin: 1.4em 0 0.45em; font-size: 1em; line-height: 1.3; break-after: avoid; }
h1 { font-size: 2em; }
h2 { font-size: 1.4em; }
h3 { font-size: 1.15em; }
body > :first-child { margin-top: 0; }
p, ul, ol, pre, table, blockquote { margin: 0 0 0.8em; }
ul, ol { padding-inline-start: 1.9em; }
li > p, li > ul, li > ol { margin-bottom: 0.3em; }
li.open { list-style-type: '☐  '; }
li.done { list-style-type: '☑  '; }
a { color: #${INK.accent}; unicode-bidi: plaintext; }
sup { font-size: 0.72em; line-height: 0; }
sup a { text-decoration: none; }
code, pre { font-family: Menlo, monospace; font-size: 0.88em; background: #${INK.tint}; border-radius: 4px; }
code { padding: 0.1em 0.3em; }
pre { padding: 0.8em 1em; white-space: pre-wrap; }
blockquote { padding-inline-start: 1em; border-inline-start: 3px solid #${INK.lightAccent}; color: #${INK.muted}; }
hr { margin: 1.4em 0; border: 0; border-top: 1px solid #${INK.line}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 0.92em; }
tr { break-inside: avoid; }
th, td { padding: 0.4em 0.6em; border-bottom: 1px solid #${INK.line}; vertical-align: top; }
th { background: #${INK.softAccent}; }
${MATHS_CSS}`;
