import axios from 'axios';

import { convertAxiosError, hasErrorCode } from './errors';
import type { ApiPath, ApiResponse, HttpMethod, RequestArguments } from './types';

const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface Credentials {
  getAccessToken(): Promise<string>;
  /** Returns a new access token. Concurrent calls must share one refresh. */
  refreshTokens(): Promise<string>;
  onUnauthorized(): void;
  /** Called when a request settles. Throwing replaces the request's outcome. */
  onSettled?: () => void;
}

export type ApiClient = {
  [Method in HttpMethod]: <Path extends ApiPath<Method>>(
    path: Path,
    ...request: RequestArguments<Method, Path>
  ) => Promise<ApiResponse<Method, Path>>;
};

interface RequestParts {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  form?: object;
}

/** Without `credentials`, the client can call only public routes. */
export function createApiClient(apiUrl: string, credentials?: Credentials): ApiClient {
  const http = axios.create({ baseURL: apiUrl, paramsSerializer: { indexes: null } });
  http.interceptors.response.use(undefined, error => Promise.reject(convertAxiosError(error)));

  function createMethod(
    method: HttpMethod,
  ): (path: string, parts?: RequestParts) => Promise<unknown> {
    return (path, parts = {}) => {
      async function sendRequest(accessToken?: string): Promise<unknown> {
        const response = await http.request({
          method,
          url: path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(parts.path?.[name] ?? '')),
          params: parts.query,
          data: parts.form ? createFormData(parts.form) : parts.body,
          timeout: parts.form ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
          headers: {
            Authorization: accessToken && `Bearer ${accessToken}`,
            'Content-Type': parts.form ? 'multipart/form-data' : 'application/json',
          },
        });
        return response.data;
      }
      return credentials
        ? sendAuthenticated(sendRequest, credentials).finally(credentials.onSettled)
        : sendRequest();
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  } as ApiClient;
}

async function sendAuthenticated(
  sendRequest: (accessToken: string) => Promise<unknown>,
  credentials: Credentials,
): Promise<unknown> {
  async function retryWithNewToken(error: unknown): Promise<unknown> {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    return sendRequest(await credentials.refreshTokens());
  }

  try {
    return await sendRequest(await credentials.getAccessToken()).catch(retryWithNewToken);
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated', 'mfa_required')) {
      credentials.onUnauthorized();
    }
    throw error;
  }
}

function createFormData(form: object): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(form)) {
    if (value !== undefined && value !== null) {
      formData.append(name, value);
    }
  }
  return formData;
}
