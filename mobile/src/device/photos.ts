export type Photos = 'UNBUILT';

export const phonePhotos: Photos = 'UNBUILT';
