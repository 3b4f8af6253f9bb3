export type LiveModel = 'UNBUILT';
