import type { Candidate, GroundingChunk, Segment } from '@google/genai';
import type { SearchReply, Source } from '../search-model.ts';

/** What a reply says of its searches, in our terms. */
export function groundingOf({
  content,
  groundingMetadata: grounding = {},
}: Candidate): Omit<SearchReply, 'text' | 'finish'> {
  const parts = (content?.parts ?? []).map(({ text = '', thought }) => (thought ? '' : text));
  const sources = (grounding.groundingChunks ?? []).map(sourceOf);
  const supports = (grounding.groundingSupports ?? []).flatMap((support) => {
    const end = endOf(support.segment ?? {}, parts);
    const cited = (support.groundingChunkIndices ?? []).flatMap((index) => sources[index] ?? []);
    return end === null || cited.length === 0 ? [] : { end, sources: cited };
  });
  return {
    sources,
    supports,
    searches: grounding.webSearchQueries?.length ?? 0,
    suggestions: grounding.searchEntryPoint?.renderedContent,
  };
}

function sourceOf(chunk: GroundingChunk): Source | null {
  const { uri = '', title = '' } = chunk.web ?? {};
  const address = URL.parse(uri);
  if (!address || !/^https?:\/\//i.test(uri)) return null;
  return { title: title.trim() || address.hostname, url: uri };
}

/** Gemini counts UTF-8 bytes from the start of one part. We index the text of all parts joined. */
function endOf({ partIndex = 0, endIndex }: Segment, parts: string[]): number | null {
  const part = parts[partIndex];
  if (!part || !endIndex) return null;
  const bytes = Buffer.from(part).subarray(0, endIndex);
  // As a stream, the decoder holds back a character that the offset cuts in two.
  const passage = new TextDecoder().decode(bytes, { stream: true });
  return parts.slice(0, partIndex).join('').length + passage.length;
}
