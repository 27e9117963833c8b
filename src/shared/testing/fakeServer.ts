export interface FakeRequest {
  /** The method and path, such as `POST /entries/42/undo`. */
  route: string;
  query: Record<string, string>;
  searchParams: URLSearchParams;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each test knows its route's body
  body: any;
  token: string | undefined;
}

/** Returns a JSON body, a `Response`, or nothing for a 204. Throwing is a network error. */
type RouteHandler = (request: FakeRequest) => unknown;

/** Keys are routes, where `{id}` matches one path segment and `*` matches every request. */
export type Routes = Record<string, RouteHandler | object>;

export interface FakeServer {
  fetch: typeof fetch;
  routes: Routes;
  isOffline: boolean;
  /** Returns the requests that reached the server, oldest first. */
  getRequests(route?: string): FakeRequest[];
}

/** Returns a handler that answers with the API's error body. */
export function respondWithError(
  status: number,
  code: string,
  fields: object = {},
): () => Response {
  return () => new Response(JSON.stringify({ code, message: code, ...fields }), { status });
}

export function matchesRoute(pattern: string, route: string): boolean {
  return pattern === '*' || new RegExp(`^${pattern.replace(/\{\w+\}/g, '[^/]+')}$`).test(route);
}

async function parseRequest(request: Request): Promise<FakeRequest> {
  const { pathname, searchParams } = new URL(request.url);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    route: `${request.method} ${pathname}`,
    query: Object.fromEntries(searchParams),
    searchParams,
    body: isJson ? JSON.parse(await request.text()) : undefined,
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

/** A route with no handler answers 503, so an unscripted write stays in the outbox. */
export function createFakeServer(routes: Routes = {}): FakeServer {
  const requests: FakeRequest[] = [];
  const server: FakeServer = {
    routes,
    isOffline: false,
    getRequests: (pattern = '*') => requests.filter(({ route }) => matchesRoute(pattern, route)),
    async fetch(input) {
      if (server.isOffline) throw new TypeError('Network request failed');
      const request = await parseRequest(input as Request);
      requests.push(request);

      const [, handler = respondWithError(503, 'unscripted_route')] =
        Object.entries(server.routes).find(([pattern]) => matchesRoute(pattern, request.route)) ??
        [];
      const result = typeof handler === 'function' ? await handler(request) : handler;
      if (result instanceof Response) return result;
      return result === undefined
        ? new Response(null, { status: 204 })
        : new Response(JSON.stringify(result));
    },
  };
  return server;
}
