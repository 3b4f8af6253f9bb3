/** What the provider counted for one call, so that an operator can see what a credit costs. */
export interface Usage {
  model: string;
  inputTokens: number;
  outputTokens: number;
  searches?: number;
}

/** What every call to a model takes beside its request. */
export interface ModelCall {
  signal: AbortSignal;
  reportUsage: (usage: Usage) => void;
}

/** Why a model stopped. A reply that broke off has no reason: the call throws instead. */
export type FinishReason = 'stop' | 'length' | 'blocked';

export interface MediaPart {
  mimeType: string;
  bytes: Buffer;
}

export interface MediaReply {
  finish: FinishReason;
  /** Missing when the model refused, or finished without making any. */
  media?: MediaPart;
}
