export interface MediaTables {
  files: { id: 'UNBUILT' };
}
