export { buildCatalog, buildCatalogIfMissing } from './buildCatalog';
export { CATALOG_PATH, findReleaseError, openCatalog, readCatalogStatus } from './catalogFile';
