export { DownloadAction } from './components/DownloadAction';
export { useDownloadedRoutes, useDownloadTileSource, useDownloadUsage } from './hooks/useDownloads';
export { DownloadsScreen } from './screens/DownloadsScreen';
export {
  createDownloadService,
  type DownloadService,
  DownloadServiceContext,
  useDownloadService,
} from './services/downloadService';
