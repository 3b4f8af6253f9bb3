export type Audio = 'UNBUILT';

export const phoneAudio = (): Audio => 'UNBUILT';
