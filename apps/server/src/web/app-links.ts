import type { FastifyPluginCallback } from 'fastify';
import type { Config } from '../settings';

/** The files by which iOS and Android let the installed app open invite links. */
export const appLinkRoutes: FastifyPluginCallback<{ config: Config }> = (app, { config }, done) => {
  const hidden = { schema: { hide: true } };

  if (config.IOS_APP_IDS.length > 0) {
    app.get('/.well-known/apple-app-site-association', hidden, () => ({
      applinks: { details: [{ appIDs: config.IOS_APP_IDS, components: [{ '/': '/join/*' }] }] },
    }));
  }

  if (config.ANDROID_PACKAGE) {
    app.get('/.well-known/assetlinks.json', hidden, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: config.ANDROID_PACKAGE,
          sha256_cert_fingerprints: config.ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
  done();
};
