import {Router} from 'express';
import type {Settings} from '../utils/settings';

/** The files by which iOS and Android confirm that this server's links may open the app. */
export function createAppLinkRouter({IOS_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS}: Settings): Router {
    const router = Router();
    if (IOS_APP_IDS.length > 0) {
        const file = {applinks: {details: [{appIDs: IOS_APP_IDS, components: [{'/': '/join/*'}, {'/': '/open/*'}]}]}};
        router.get('/.well-known/apple-app-site-association', (_request, response) => response.json(file));
    }
    if (ANDROID_CERT_FINGERPRINTS.length > 0) {
        const target = {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        };
        const file = [{relation: ['delegate_permission/common.handle_all_urls'], target}];
        router.get('/.well-known/assetlinks.json', (_request, response) => response.json(file));
    }
    return router;
}
