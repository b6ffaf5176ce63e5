import type { z } from 'zod';

export type Role = 'anyone' | 'passenger' | 'driver' | 'admin';

/** One HTTP call. The server's routes, every client and the OpenAPI file are all derived from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  role: Role;
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The media type of a body that is passed on as bytes. */
  upload?: string;
  /** The JSON answer. With neither this nor `download`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  download?: string;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : undefined;

/** What a caller supplies. */
export type RequestOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? object
  : { params: ParamsOf<E> }) &
  (E extends { query: z.ZodType } ? { query: z.input<E['query']> } : object) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : object) &
  (E extends { upload: string } ? { upload: Blob } : object);
