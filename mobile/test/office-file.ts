import JSZip from 'jszip';

/** One of the XML parts of a DOCX or PPTX file. */
export async function partOf(file, path) {
  return (await JSZip.loadAsync(file)).file(path).async('string');
}
