const PAGE_SIZE = 2;

function createErrorResponse(code, reason) {
  const status = code === 401 ? 'UNAUTHENTICATED' : undefined;
  const error = { code, status, message: reason, errors: [{ reason }] };
  return Response.json({ error }, { status: code });
}

function waitForAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/**
 * Stand-in for the Drive v3 endpoints that react-native-cloud-storage calls, as a `fetch`
 * function. It opens no socket. A file's id is `id-<name>`.
 */
export function createDriveApi() {
  const entries = new Map();
  const expiredTokens = new Set();
  /** Handlers by operation: list, lookup, download, upload or delete. */
  const overrides = new Map();

  function listFiles({ url }) {
    if (url.searchParams.get('spaces') !== 'appDataFolder') {
      return createErrorResponse(403, 'insufficientScopes');
    }
    const queriedName = /name = '([^']*)'/.exec(url.searchParams.get('q'))?.[1];
    const names = [...entries.keys()].filter((name) => !queriedName || name === queriedName);
    const startIndex = Number(url.searchParams.get('pageToken'));
    const endIndex = startIndex + PAGE_SIZE;
    return Response.json({
      files: names
        .slice(startIndex, endIndex)
        .map((name) => ({ id: `id-${name}`, name, mimeType: 'text/plain' })),
      nextPageToken: endIndex < names.length ? String(endIndex) : undefined,
    });
  }

  function uploadFile({ headers, body }) {
    if (Number(headers['Content-Length']) !== Buffer.byteLength(body)) {
      return createErrorResponse(400, 'badRequest');
    }
    const [, boundary] = headers['Content-Type'].split('boundary=');
    const [metadata, content] = body
      .split(`--${boundary}`)
      .slice(1, 3)
      .map((part) => /\r\n\r\n(.*)\r\n$/s.exec(part)[1]);
    const { name, parents } = JSON.parse(metadata);
    if (parents[0] !== 'appDataFolder') return createErrorResponse(403, 'insufficientScopes');
    entries.set(name, content);
    return Response.json({ id: `id-${name}` });
  }

  const handlers = {
    list: listFiles,
    lookup: listFiles,
    upload: uploadFile,
    download: ({ name }) =>
      entries.has(name) ? new Response(entries.get(name)) : createErrorResponse(404, 'notFound'),
    delete: ({ name }) =>
      entries.delete(name)
        ? new Response(null, { status: 204 })
        : createErrorResponse(404, 'notFound'),
  };

  function getOperation(method, { pathname, searchParams }) {
    if (method === 'POST' && pathname === '/upload/drive/v3/files') return 'upload';
    if (method === 'DELETE') return 'delete';
    if (method === 'GET' && searchParams.get('alt') === 'media') return 'download';
    if (method === 'GET' && pathname === '/drive/v3/files') {
      return searchParams.get('q').startsWith('name') ? 'lookup' : 'list';
    }
    throw new Error(`Unexpected Drive request: ${method} ${pathname}`);
  }

  return {
    entries,

    async fetch(address, { method = 'GET', headers, body, signal }) {
      const url = new URL(address);
      const token = headers.Authorization.replace('Bearer ', '');
      if (expiredTokens.has(token)) return createErrorResponse(401, 'authError');
      const operation = getOperation(method, url);
      const name = url.pathname.replace('/drive/v3/files/id-', '');
      const handleRequest = overrides.get(operation) ?? handlers[operation];
      return handleRequest({ url, name, headers, body, signal, token });
    },

    failOperation(operation, code, reason) {
      overrides.set(operation, () => createErrorResponse(code, reason));
    },
    stallOperation(operation) {
      overrides.set(operation, ({ signal }) => waitForAbort(signal));
    },
    /** Expires the token of the next request for `operation`. */
    expireTokenAt(operation) {
      overrides.set(operation, ({ token }) => {
        overrides.delete(operation);
        expiredTokens.add(token);
        return createErrorResponse(401, 'authError');
      });
    },
    clearFailures: () => overrides.clear(),
  };
}
