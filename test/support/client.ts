/** An HTTP client that keeps refusals as values, since most tests are about them. */
export function client(url: string, accessToken?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isRaw = body instanceof FormData || typeof body === 'string';
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined &&
          !(body instanceof FormData) && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  return {
    send,
    get: (path) => send('get', path),
    post: (path, body?, headers?) => send('post', path, body, headers),
    patch: (path, body, headers?) => send('patch', path, body, headers),
    delete: (path, headers?) => send('delete', path, undefined, headers),
    /** The body of a GET that must succeed. */
    read: (path) => ok(send('get', path)),
    /** Every item of a list whose path has a query, page after page. */
    async readAll(path) {
      const items = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await ok(send('get', `${path}&cursor=${cursor}`));
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    },
    /** The same user, on another server process. */
    via: (otherUrl) => client(otherUrl, accessToken),
  };
}

/** The body of a reply that must be a success. */
export async function ok(sending) {
  const { status, body } = await sending;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A reply in short: `201`, or `409 voucher_expired`. */
export async function outcome(sending) {
  const { status, body } = await sending;
  return status < 300 ? String(status) : `${status} ${body.code}`;
}

export const withKey = (key = crypto.randomUUID()) => ({ 'Idempotency-Key': key });
