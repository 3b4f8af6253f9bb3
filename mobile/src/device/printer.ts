import mathsFont from '@fontsource/stix-two-math/files/stix-two-math-latin-400-normal.woff2';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { phoneFiles } from './files.ts';

/** A page of HTML and the paper to print it on, in points. */
export interface PrintJob {
  html: string;
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /** Saves a PDF among the app's files, under a path that lacks its extension. Gives the full path. */
  printPdf: (job: PrintJob, stem: string) => Promise<string>;
}

/** Android has no font that can stretch a root or a bracket, and its printer reads no files. */
async function withMathsFont(html: string): Promise<string> {
  if (!html.includes('<math')) return html;
  const { localUri, uri } = await Asset.fromModule(mathsFont).downloadAsync();
  const font = await new File(localUri ?? uri).base64();
  const face = `font-family: 'STIX Two Math'; src: url(data:font/woff2;base64,${font})`;
  return html.replace('</head>', `<style>@font-face { ${face} }</style></head>`);
}

export const phonePrinter: Printer = {
  async printPdf({ html, width, height, margin }, stem) {
    const { uri } = await printToFileAsync({
      html: await withMathsFont(html),
      width,
      height,
      margins: { top: margin, bottom: margin, left: margin, right: margin },
      // Android would otherwise print at the phone's own text size.
      textZoom: 100,
    });
    const path = `${stem}.pdf`;
    await phoneFiles.moveIn(uri, path);
    return path;
  },
};
