export function createProblemResponse(status, code, detail = code, members = {}) {
  return Response.json({ status, code, detail, ...members }, { status });
}

async function readBody(request) {
  const text = await request.text();
  return text && request.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
}

/**
 * Replaces `fetch` and `WebSocket`. `handlers` maps "GET /v1/path" to a JSON body, a `Response`,
 * or a function of `{ body, query }` that returns either. Any other request gets a 404.
 */
export function stubApi(handlers) {
  const requests = [];
  const sockets = new Set();

  globalThis.fetch = async (request) => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const query = Object.fromEntries(url.searchParams);
    const call = { route, query, headers: request.headers, body: await readBody(request) };
    requests.push(call);
    const handler =
      handlers[route] ?? createProblemResponse(404, 'not_found', `No stub for ${route}`);
    const result = typeof handler === 'function' ? await handler(call) : handler;
    return result instanceof Response ? result.clone() : Response.json(result ?? {});
  };

  globalThis.WebSocket = class {
    constructor() {
      sockets.add(this);
    }
    send() {}
    close() {
      sockets.delete(this);
    }
  };

  return {
    handlers,
    requests,
    getRequests: (route) => requests.filter((request) => request.route === route),
    getSocketCount: () => sockets.size,
    emitEvent(event) {
      for (const socket of sockets) socket.onmessage?.({ data: JSON.stringify(event) });
    },
  };
}
