import { CSRF_COOKIE_NAME, CSRF_HEADER_NAME } from '@lookabout/domain';
import axios, { type AxiosError, type AxiosRequestConfig, type HttpStatusCode } from 'axios';

export const API_BASE_PATH = '/admin/api';
const REQUEST_TIMEOUT_MS = 60_000;

/** `message` is in the operator's words. */
class ApiError extends Error {
  constructor(
    message: string,
    readonly status?: HttpStatusCode,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function hasStatus(error: unknown, status: HttpStatusCode): boolean {
  return error instanceof ApiError && error.status === status;
}

export function getErrorField(error: unknown): string | undefined {
  return error instanceof ApiError ? error.field : undefined;
}

function toApiError({ response }: AxiosError<{ message?: string; field?: string }>): ApiError {
  if (!response)
    return new ApiError('The server cannot be reached. Check your connection, then try again.');

  // A proxy's error page has no `message`.
  const { message = `The server answered with error ${response.status}.`, field } = response.data;
  return new ApiError(message, response.status, field);
}

export const apiClient = axios.create({
  baseURL: API_BASE_PATH,
  timeout: REQUEST_TIMEOUT_MS,
  xsrfCookieName: CSRF_COOKIE_NAME,
  xsrfHeaderName: CSRF_HEADER_NAME,
});

apiClient.interceptors.response.use(null, (error: AxiosError<object>) => {
  throw toApiError(error);
});

export async function fetchJson<Result>(path: string, params?: object): Promise<Result> {
  return (await apiClient.get<Result>(path, { params })).data;
}

/** Sends `file` as the request body, and its name with `params` in the query string. Has no timeout. */
export async function uploadFile<Result = void>(
  path: string,
  file: File,
  {
    params,
    onUploadProgress,
  }: { params?: object } & Pick<AxiosRequestConfig, 'onUploadProgress'> = {},
): Promise<Result> {
  const response = await apiClient.post<Result>(path, file, {
    params: { ...params, fileName: file.name },
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: 0,
    onUploadProgress,
  });
  return response.data;
}
