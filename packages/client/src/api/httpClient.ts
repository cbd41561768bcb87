import type { ErrorBody } from '@kinbell/domain';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

import { ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface Credentials {
  getToken(): Promise<string | null>;
  /** Handles the server's refusal of `token`. Resolves to true when a new token is available. */
  handleRejection(code: 'unauthenticated' | 'deviceRevoked', token: string): Promise<boolean>;
}

/** Each method resolves to the response body or rejects with an `ApiError`. */
export interface HttpClient {
  get<Body>(url: string, config?: AxiosRequestConfig): Promise<Body>;
  post<Body>(url: string, data?: unknown, config?: AxiosRequestConfig): Promise<Body>;
  put<Body>(url: string, data: unknown, config?: AxiosRequestConfig): Promise<Body>;
  patch<Body>(url: string, data: unknown, config?: AxiosRequestConfig): Promise<Body>;
  delete<Body = void>(url: string, config?: AxiosRequestConfig): Promise<Body>;
}

export function isTokenRejection(code: string): code is 'unauthenticated' | 'deviceRevoked' {
  return code === 'unauthenticated' || code === 'deviceRevoked';
}

/** A response without the API's error body came from a proxy, so it counts as `network`. */
function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) throw error;
  const details = error.response?.data?.error;
  return details?.code
    ? new ApiError(details.code, details.message)
    : new ApiError('network', error.message);
}

export function createHttpClient(serverUrl: string, credentials?: Credentials): HttpClient {
  const instance = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest<Body>(config: AxiosRequestConfig, isRetry = false): Promise<Body> {
    const token = await credentials?.getToken();
    const headers = { ...config.headers, Authorization: token ? `Bearer ${token}` : undefined };
    try {
      return (await instance.request<Body>({ ...config, headers })).data;
    } catch (error) {
      const apiError = toApiError(error);
      if (token && !isRetry && isTokenRejection(apiError.code)) {
        const hasNewToken = await credentials?.handleRejection(apiError.code, token);
        if (hasNewToken) return sendRequest(config, true);
      }
      throw apiError;
    }
  }

  return {
    get: (url, config) => sendRequest({ ...config, method: 'GET', url }),
    post: (url, data, config) => sendRequest({ ...config, method: 'POST', url, data }),
    put: (url, data, config) => sendRequest({ ...config, method: 'PUT', url, data }),
    patch: (url, data, config) => sendRequest({ ...config, method: 'PATCH', url, data }),
    delete: (url, config) => sendRequest({ ...config, method: 'DELETE', url }),
  };
}
