export const media = `select 'UNBUILT'`;
