import helmet from 'helmet';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { accountSettings } from './settings';

/** Sets defaults before routing. A route that needs another policy overwrites the header. */
export async function registerSecurityHeaders(api: Api, context: Context): Promise<void> {
  const { publicUrl } = context.configuration;
  const { connectOrigins } = context.getSettings(accountSettings);
  // @fastify/helmet would parse these options again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web inserts its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:', publicUrl.replace(/^http/, 'ws'), ...connectOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The app opens the payment gateway's pages in a popup and waits for it to return.
    crossOriginOpenerPolicy: false,
    // `no-referrer` would make a browser send `Origin: null` with a same-origin form.
    referrerPolicy: { policy: 'same-origin' },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: publicUrl.startsWith('https:'),
  });
  api.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.url?.startsWith('/v1/')) reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
