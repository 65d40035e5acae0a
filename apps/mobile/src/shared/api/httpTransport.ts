import { errorBodySchema } from '@fernmile/contracts';
import axios, { type AxiosResponse } from 'axios';

import type { AppDependencies } from '../ports';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
/** For a body of up to 10 MB on a mobile uplink. */
export const UPLOAD_TIMEOUT_MS = 120_000;

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type QueryValue = string | number | boolean | readonly (string | number)[] | null | undefined;

export interface RequestOptions {
  /** A list is joined with commas. An empty value is omitted. */
  query?: Record<string, QueryValue>;
  /** An `ArrayBuffer` is sent as `application/octet-stream`, and any other object as JSON. */
  body?: object;
  signal?: AbortSignal;
  /** Defaults to 15 s. */
  timeoutMs?: number;
  /** Defaults to `json`. */
  replyFormat?: 'json' | 'text';
}

export interface HttpRequest extends RequestOptions {
  method: HttpMethod;
  path: string;
  token: string | undefined;
}

/** Sends one request and resolves to the reply's body. Rejects only with an `ApiError`. */
export type HttpTransport = (request: HttpRequest) => Promise<unknown>;

function serializeQuery(query: Record<string, QueryValue>): Record<string, string> {
  const entries = Object.entries(query).map(
    ([name, value]) => [name, String(value ?? '')] as const,
  );
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}

/** `false` stops axios from adding a content type, which the server rejects without a body. */
function getContentType(body: object | undefined): string | false {
  if (body === undefined) return false;
  return body instanceof ArrayBuffer ? 'application/octet-stream' : 'application/json';
}

/** A reply that is not in our format comes from a proxy or a captive portal. */
function readReply({ status, data }: AxiosResponse<unknown>, request: HttpRequest): unknown {
  if (status === 204) return undefined;
  if (status < 300 && (request.replyFormat === 'text' || typeof data === 'object')) return data;
  const errorBody = errorBodySchema.safeParse(data);
  if (!errorBody.success)
    throw new ApiError('unreachable', `Unrecognized reply with status ${status}`);
  const { code, message, ...details } = errorBody.data;
  throw new ApiError(code, message, details);
}

export function createHttpTransport({
  config,
  httpAdapter,
}: Pick<AppDependencies, 'config' | 'httpAdapter'>): HttpTransport {
  const http = axios.create({
    baseURL: config.apiUrl,
    adapter: httpAdapter,
    validateStatus: null,
  });

  async function fetchResponse({
    method,
    path,
    query = {},
    body,
    signal,
    timeoutMs = REQUEST_TIMEOUT_MS,
    token,
  }: HttpRequest): Promise<AxiosResponse<unknown>> {
    // On iOS, axios's `timeout` limits idle time only, so the whole call gets a deadline too.
    const deadline = new AbortController();
    const deadlineTimer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      return await http.request<unknown>({
        method,
        url: path,
        params: serializeQuery(query),
        data: body,
        timeout: timeoutMs,
        headers: {
          'Content-Type': getContentType(body),
          Authorization: token && `Bearer ${token}`,
        },
        signal: signal ? AbortSignal.any([signal, deadline.signal]) : deadline.signal,
      });
    } catch (error) {
      throw new ApiError(
        signal?.aborted ? 'canceled' : 'unreachable',
        `${method} request failed: ${String(error)}`,
      );
    } finally {
      clearTimeout(deadlineTimer);
    }
  }

  return async (request) => readReply(await fetchResponse(request), request);
}
