export type SearchModel = 'UNBUILT';
