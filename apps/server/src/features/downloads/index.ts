export { registerDownloadEndpoints } from './download.controller';
export { registerDownloadWorker } from './downloadWorker';
