import type { Direction } from '@multitool/contract';

const NOTHING_RUNS_OR_LOADS = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

interface Page {
  title: string;
  direction: Direction;
  language: string | undefined;
  /** The width that a phone lays the page out at, before scaling it to the screen. */
  viewportWidth: number;
  css: string;
  body: string;
}

export function htmlPage({ title, direction, language, viewportWidth, css, body }: Page): string {
  return `<!doctype html>
<html dir="${direction}" lang="${language ?? ''}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${NOTHING_RUNS_OR_LOADS}">
<meta name="viewport" content="width=${viewportWidth}">
<title>${escapeHtml(title)}</title>
<style>
* { box-sizing: border-box; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; overflow-wrap: break-word; }
${css}
</style>
</head>
<body>${body}</body>
</html>`;
}
