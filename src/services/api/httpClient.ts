import {
  create,
  isAxiosError,
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { ApiError } from './ApiError';
import type { ErrorResponse } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

function hasJsonBody(response: AxiosResponse): boolean {
  return typeof response.data === 'object' && response.data !== null;
}

function requireApiResponse(response: AxiosResponse): AxiosResponse {
  if (response.status !== 204 && !hasJsonBody(response)) {
    throw new ApiError('network');
  }
  return response;
}

/** On Android, React Native reports its timeout as a network error with this text. */
function isTimeout({ code, request }: AxiosError): boolean {
  return code === 'ETIMEDOUT' || request?.responseText === 'timeout';
}

function throwApiError(error: unknown): never {
  if (!isAxiosError<ErrorResponse>(error)) {
    throw error;
  }
  const { response } = error;
  if (!response) {
    throw new ApiError(isTimeout(error) ? 'timeout' : 'network');
  }
  const body = hasJsonBody(response) ? response.data : undefined;
  throw new ApiError('http', response.status, body);
}

/** Every failed request of the returned client rejects with an `ApiError`. */
export function createHttpClient(
  baseUrl: string,
  sessionToken?: string,
): AxiosInstance {
  const http = create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(requireApiResponse, throwApiError);
  return http;
}
