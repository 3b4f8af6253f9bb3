export const MEGABYTE = 1_048_576;

export const LIMITS = {
  promptCharacters: 1_000,
  messageCharacters: 20_000,
  contextCharacters: 48_000,
  contextMessages: 1_000,
  contextPhotos: 4,
  answerTokens: 4_000,
  topicCharacters: 2_000,
  notesCharacters: 100_000,
  reportCommentCharacters: 500,
  reportContentCharacters: 200_000,
  imageBytes: 20 * MEGABYTE,
  imageLongestSide: 2_048,
  audioBytes: 25 * MEGABYTE,
  recordingMinutes: 60,
} as const;
