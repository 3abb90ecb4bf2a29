import { create, isAxiosError } from 'axios';

import { ApiError } from './apiError';
import type { components, paths } from './schema';

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiSchemas = components['schemas'];
export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type PathWithMethod<Method extends ApiMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type RequestOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')> & {
      body?: Operation extends { requestBody?: infer Body } ? JsonContent<Body> : never;
    }
  : never;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export interface RawRequest {
  method: ApiMethod;
  url: string;
  query?: unknown;
  body?: unknown;
  /** For a body that is not JSON. */
  contentType?: string;
}

export interface ApiClient {
  baseUrl: string;
  /** The headers that authorise a file transfer. */
  headers: Record<string, string>;
  signal: AbortSignal | undefined;
  /** Calls a route of the OpenAPI file. Rejects with `ApiError`. */
  request<Method extends ApiMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    options: RequestOptions<paths[Path][Method]>,
  ): Promise<ResponseBody<paths[Path][Method]>>;
  /** Sends a request that has no static type: a stored one, or one with a binary body. */
  send(request: RawRequest): Promise<unknown>;
}

export interface ApiClientOptions {
  baseUrl: string;
  token: string | null;
  signal?: AbortSignal;
}

function fillPath(template: string, parameters: Record<string, string> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
}

export function createApiClient({ baseUrl, token, signal }: ApiClientOptions): ApiClient {
  const headers: Record<string, string> =
    token === null ? {} : { Authorization: `Bearer ${token}` };
  const http = create({
    baseURL: baseUrl,
    headers,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must fail like no answer at all.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function send({ method, url, query, body, contentType }: RawRequest): Promise<unknown> {
    const bodyHeaders = contentType === undefined ? {} : { 'Content-Type': contentType };
    try {
      return (await http.request({ method, url, params: query, data: body, headers: bodyHeaders }))
        .data;
    } catch (error) {
      // An AxiosError holds the token and the body, so it must not reach a crash report.
      if (isAxiosError<Partial<ApiSchemas['Error']> | null>(error)) {
        throw new ApiError(error.response?.status ?? null, error.response?.data?.code);
      }
      throw error;
    }
  }

  function request(
    method: ApiMethod,
    path: string,
    options: { path?: Record<string, string>; query?: unknown; body?: unknown },
  ): Promise<unknown> {
    return send({ ...options, method, url: fillPath(path, options.path) });
  }

  return { baseUrl, headers, signal, send, request: request as ApiClient['request'] };
}
