import type { HttpServer, ServerContext } from '../../shared/context';

const ASSOCIATION_FILE_OPTIONS = { schema: { hide: true } };

/** The files with which iOS and Android verify that the app may open this server's share links. */
export function registerAppLinkEndpoints(server: HttpServer, { config }: ServerContext): void {
  const { iosAppId, androidPackageName, androidCertificateFingerprints } = config.appLinks;

  if (iosAppId) {
    server.get('/.well-known/apple-app-site-association', ASSOCIATION_FILE_OPTIONS, () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/s/*' }] }] },
    }));
  }

  if (androidPackageName) {
    server.get('/.well-known/assetlinks.json', ASSOCIATION_FILE_OPTIONS, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackageName,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
