export interface ReportTables {
  reports: { id: 'UNBUILT' };
}
