export const reports = `select 'UNBUILT'`;
