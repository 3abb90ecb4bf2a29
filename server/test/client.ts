export interface RequestOptions {
  json?: unknown;
  body?: RequestInit['body'];
  headers?: Record<string, string>;
  /** Applies only to the in-process app. */
  clientAddress?: string;
}

export interface TestClient {
  request(method: string, url: string, options?: RequestOptions): Promise<Response>;
}

export function buildRequestInit(
  method: string,
  token: string | undefined,
  { json, body, headers }: RequestOptions = {},
): RequestInit {
  return {
    method,
    body: json === undefined ? body : JSON.stringify(json),
    headers: {
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...(json !== undefined && { 'Content-Type': 'application/json' }),
      ...headers,
    },
  };
}

/** Sends each request over HTTP to the next of `baseUrls`, as a load balancer would. */
export function createHttpClient(baseUrls: string[], token?: string): TestClient {
  let requestCount = 0;
  return {
    request(method, url, options) {
      requestCount += 1;
      const baseUrl = baseUrls[requestCount % baseUrls.length];
      return fetch(new URL(url, baseUrl), buildRequestInit(method, token, options));
    },
  };
}
