import { ROUTES } from '@ospiva/contract';

export function isCallTo(name, request) {
  const { method, path } = ROUTES[name];
  const pattern = new RegExp(`^${path.replace(':id', '[^/]+')}$`);
  return request.method() === method.toUpperCase() && pattern.test(new URL(request.url()).pathname);
}

/**
 * Cuts the phone's link at its next call to a route, after the request has arrived unless
 * `arrives` is false. Only the health check still passes, so that a retry sets out.
 * Returns the function that mends the link.
 */
export async function cutLinkAt(phone, name, { arrives = true } = {}) {
  let cut = false;
  const handler = async (route) => {
    const request = route.request();
    if (request.resourceType() !== 'xhr' || isCallTo('checkHealth', request))
      return route.fallback();
    if (cut) return route.abort();
    if (!isCallTo(name, request)) return route.fallback();
    cut = true;
    return arrives ? route.fallback() : route.abort();
  };
  await phone.page.route('**/*', handler);

  // Playwright cannot repeat a request that carries a file, so the browser drops the reply itself.
  const devTools = await phone.context.newCDPSession(phone.page);
  devTools.on('Fetch.requestPaused', ({ requestId, request }) => {
    const answered =
      cut && !request.url.endsWith(ROUTES.checkHealth.path)
        ? devTools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
        : devTools.send('Fetch.continueRequest', { requestId });
    // The page may have been reloaded meanwhile.
    answered.catch(() => undefined);
  });
  await devTools.send('Fetch.enable', {
    patterns: [{ resourceType: 'XHR', requestStage: 'Response' }],
  });

  return async () => {
    await devTools.detach();
    await phone.page.unroute('**/*', handler);
  };
}
