export type SpeechModel = 'UNBUILT';
export type TranscriptionModel = 'UNBUILT';
