import type { Endpoint, RequestOf, ResponseOf } from './contract/endpoint';
import type { RefusalBody } from './contract/fields';

/** The API answered, and said no. */
export class ApiRefusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(`${status} ${body.code}: ${body.message}`);
  }
}

export interface CallOptions {
  token?: string | null;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onResponse?: (response: Response) => void;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  upload?: Blob;
}

function pathOf(endpoint: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]): [string, string][] =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();
  return search ? `${path}?${search}` : path;
}

/** Calls one endpoint. Rejects with an `ApiRefusal` if the API refuses, and with another error if it gave no answer. */
export async function callApi<E extends Endpoint>(
  baseUrl: string,
  endpoint: E,
  request: RequestOf<E> & CallOptions,
): Promise<ResponseOf<E>> {
  const { body, upload, token, headers, signal, onResponse, ...parts }: RequestParts & CallOptions = request;
  const response = await fetch(baseUrl + pathOf(endpoint, parts), {
    method: endpoint.method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(upload && { 'Content-Type': upload.type }),
      ...headers,
    },
    body: upload ?? JSON.stringify(body),
    signal,
  });
  onResponse?.(response);
  const answer: unknown = response.status === 204 ? undefined : await response.json();
  if (!response.ok) throw new ApiRefusal(response.status, answer as RefusalBody);
  return answer as ResponseOf<E>;
}
