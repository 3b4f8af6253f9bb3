// Nothing can measure text for a file that opens elsewhere, in another system's fonts. These widths,
// in ems, err on the wide side for Arial, Roboto, and the usual fonts of the other scripts.
const WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ \u00A0.,:;!'|ijlıI]/, 0.28],
  [/[frt()]/, 0.35],
  [/[MWmw@%&ÆŒæœ—…]/, 1],
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/\p{Lu}/u, 0.8],
  [/[ -\u024F]/, 0.58],
  [/[\u0633-\u0636]/, 1],
  [/[\u0622-\u0627\u0644]/, 0.4],
  [/[\u0600-\u06FF]/, 0.62],
  [/\p{Mc}/u, 0.35],
  [/[\u0250-\u097F]/, 0.8],
  [/[\u3000-\uD7AF\uFF00-\uFFEF]/, 1.03],
];
export const WIDEST_CHARACTER = 1.4;

/** In ems. */
export function widthOf(text: string): number {
  return Array.from(text)
    .map((character) => WIDTHS.find(([characters]) => characters.test(character))?.[1])
    .reduce<number>((sum, ems) => sum + (ems ?? WIDEST_CHARACTER), 0);
}
