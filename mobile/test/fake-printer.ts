import type { Files } from '../src/device/files.ts';
import type { Printer } from '../src/device/printer.ts';

/** Its PDF holds the HTML that would have been printed, for a test to read. */
export function fakePrinter(files: Files): Printer {
  return {
    async printPdf({ html }, stem) {
      await files.write(`${stem}.pdf`, html);
      return `${stem}.pdf`;
    },
  };
}
