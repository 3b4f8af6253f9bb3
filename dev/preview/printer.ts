import type { Files } from '../../mobile/src/device/files.ts';
import type { Printer } from '../../mobile/src/device/printer.ts';

/** A web page cannot make a PDF, so the preview saves the HTML that a phone would print. */
export function previewPrinter(files: Files): Printer {
  return {
    async printPdf({ html, width, height }, stem) {
      const path = `${stem}.html`;
      const paper = `<style>@page { size: ${width}pt ${height}pt; }</style>`;
      await files.write(path, html.replace('</head>', `${paper}</head>`));
      return path;
    },
  };
}
