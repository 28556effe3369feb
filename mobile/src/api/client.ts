import { PROTOCOL_HEADER, PROTOCOL_VERSION, errorReplySchema } from '@journal/core';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ApiError } from './api-error';

const TIMEOUT_MS = 15_000;
/** What a proxy answers when the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: `/${string}`;
  query?: Record<string, string | number | undefined>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
  /** A longer body is refused as `too_large` without being sent. */
  maxCharacters?: number;
  /** Checks the reply. Use `z.unknown()` where it has no body. */
  reply: z.ZodType<Reply>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Rejects only with an `ApiError`. */
export type ApiClient = <Reply>(request: ApiRequest<Reply>) => Promise<Reply>;

export interface Network {
  isOnline: () => boolean;
  /** Replaces the platform's transport, in simulations. */
  adapter?: AxiosAdapter;
}

/** A client is bound to one server for life, so its token can reach no other. */
export function createClient(network: Network, serverUrl: string, token?: string): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    headers: { [PROTOCOL_HEADER]: PROTOCOL_VERSION, ...(token && { Authorization: `Bearer ${token}` }) },
    validateStatus: null,
    transformRequest: (json) => json,
    ...(network.adapter && { adapter: network.adapter }),
  });

  return async ({ method, path, query, headers, body, reply, signal, ...limits }) => {
    const { timeoutMs = TIMEOUT_MS, maxCharacters = Infinity } = limits;
    const json = body === undefined ? undefined : JSON.stringify(body);
    if (json && json.length > maxCharacters) throw new ApiError('too_large');
    // Tried even when the device seems offline: the server may be on this machine.
    const response = await http
      .request({
        method,
        url: path,
        params: query,
        data: json,
        signal,
        timeout: timeoutMs,
        headers: { ...headers, 'Content-Type': json ? 'application/json' : false },
      })
      .catch(() => {
        throw new ApiError(network.isOnline() ? 'unreachable' : 'offline');
      });
    if (response.status >= 300) throw failureOf(response);
    const parsed = reply.safeParse(response.data);
    if (!parsed.success) throw new ApiError('bad_reply');
    return parsed.data;
  };
}

function failureOf({ status, data, headers }: AxiosResponse): ApiError {
  const error = errorReplySchema.safeParse(data).data?.error;
  if (!error) {
    // A proxy's own size limit can be met in the same way as the server's.
    if (status === 413) return new ApiError('too_large');
    return new ApiError(GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'bad_reply');
  }
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  return new ApiError(error.code, { status, field: error.field, epoch: error.epoch, retryAfterMs });
}
