import axios, { AxiosError, type AxiosInstance } from 'axios';
import type { ZodType } from 'zod';

import { ApiError } from '../apiError';

const REQUEST_TIMEOUT_MS = 8_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(undefined, (error: AxiosError) => {
    throw toApiError(error);
  });
  return client;
}

export function parseResponse<Body>(
  schema: ZodType<Body>,
  response: { data: unknown }
): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw new ApiError('malformed');
  }
  return result.data;
}

function toApiError(error: AxiosError): ApiError {
  if (error.response) {
    return new ApiError('refused', error.response.status);
  }
  return new ApiError(
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network'
  );
}
