import { create, isAxiosError } from 'axios';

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
  /** Sends a request that was stored earlier, and so has no static type. */
  send(request: RawRequest): Promise<unknown>;
}

export class ApiError extends Error {
  constructor(
    /** `null` if no response arrived. */
    readonly status: number | null,
    /** `null` if the response did not come from the API, for example from a proxy. */
    readonly code: ApiSchemas['ErrorCode'] | null = null,
  ) {
    super(`API request failed: status ${status}, code ${code}`);
  }

  /** The API refused the request itself, so repeating it cannot help. */
  get isRefusal(): boolean {
    const { status, code } = this;
    return code !== null && status !== null && status < 500 && status !== 401 && status !== 429;
  }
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

  async function send({ method, url, query, body }: RawRequest): Promise<unknown> {
    try {
      return (await http.request({ method, url, params: query, data: body })).data;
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
