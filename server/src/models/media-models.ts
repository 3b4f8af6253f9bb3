export type ImageModel = 'UNBUILT';
export type VideoModel = 'UNBUILT';
export type MusicModel = 'UNBUILT';
