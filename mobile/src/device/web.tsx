export type Web = 'UNBUILT';

export const phoneWeb: Web = 'UNBUILT';
