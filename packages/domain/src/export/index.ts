export type { ExportTable } from './columns';
export { EXPORT_TABLES, findExportTable } from './exportTables';
export * from './formatCsv';
export * from './readExportRows';
