/** Whether an address from a model or a source may be offered as a link. */
export function isSafeLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)\S/i.test(url);
}

/** The site of a web address, as people say it: `example.org`. */
export function siteOf(url: string): string | undefined {
  return /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#:\\]+)/i.exec(url)?.[1];
}
