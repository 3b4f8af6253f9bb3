/** Whether an address from a model or a source may be offered as a link. */
export function isSafeLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)\S/i.test(url);
}

/** The site of a web address, as people say it: `example.org`. */
export function siteOf(url: string): string | undefined {
  return /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#:\\]+)/i.exec(url)?.[1];
}

/** A provider that links through its own redirect gives the real site as the source's title. */
export function siteOfSource({ title, url }: { title: string; url: string }): string {
  return /^([a-z\d-]+\.)+[a-z]{2,}$/.test(title) ? title : (siteOf(url) ?? url);
}
