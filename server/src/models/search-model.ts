import type { ModelCall } from './model-call.ts';
import type { TextReply } from './text-model.ts';

export interface SearchRequest {
  instructions: string;
  prompt: string;
  /** With none, the model works from the prompt alone. */
  maxSearches: number;
  maxOutputTokens: number;
}

/** A web page that the provider retrieved. */
export interface Source {
  title: string;
  url: string;
}

/** The provider's word that a passage rests on some sources. */
export interface Support {
  /** Where the passage ends, as an index into the reply's text. */
  end: number;
  sources: Source[];
}

export interface SearchReply extends TextReply {
  /** In the provider's order, with null for one that has no web address. */
  sources: (Source | null)[];
  supports: Support[];
  searches: number;
  /** HTML that the provider's terms require beside whatever is made from this reply. */
  suggestions?: string;
}

/**
 * A model that can search the web. Every step of a report goes through it, searching or not,
 * because what a provider found may be sent back to that provider alone.
 */
export interface SearchModel {
  answer: (request: SearchRequest, call: ModelCall) => Promise<SearchReply>;
}
