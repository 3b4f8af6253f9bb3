import { directionOf, type Deck, type Direction } from '@multitool/contract';
import JSZip from 'jszip';
import { nonLatinLanguageOf } from '../script.ts';

// pptxgenjs begins all speaker notes like this, and has no option for their language or direction.
const ENGLISH_NOTES = '<a:p><a:r><a:rPr lang="en-US"';

/** Marks the speaker notes of a finished file with their script. */
export async function withNotesMarked(
  file: Uint8Array,
  { slides }: Deck,
  deckDirection: Direction,
): Promise<Uint8Array> {
  const zip = await JSZip.loadAsync(file);
  for (const [index, { notes }] of slides.entries()) {
    const language = nonLatinLanguageOf(notes);
    const part = zip.file(`ppt/notesSlides/notesSlide${index + 1}.xml`);
    if (!language || !part) continue;
    const layout = directionOf(notes, deckDirection) === 'rtl' ? '<a:pPr algn="r" rtl="1"/>' : '';
    const marked = `<a:p>${layout}<a:r><a:rPr lang="${language}"`;
    zip.file(part.name, (await part.async('string')).replace(ENGLISH_NOTES, marked));
  }
  return zip.generateAsync({ type: 'uint8array' });
}
