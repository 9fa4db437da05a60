import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { toApiError } from './apiError';
import type { Session } from './Session';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'timeout' | 'signal' | 'onUploadProgress'
> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: object;
  /** In wire form: encode a body that has amounts with its schema. */
  body?: unknown;
  idempotencyKey?: string;
  /** Sends no token, so the request works without a session. */
  isPublic?: boolean;
  /** Validates the response and converts its amounts to minor units. */
  responseSchema: z.ZodType;
}

/** The argument of a mutation that spends money or creates an object. */
export interface IdempotentRequest<Body> {
  body: Body;
  idempotencyKey: string;
}

export interface ApiClient {
  /** Sends `request` as the signed-in user; after a 401, once more. */
  sendRequest(request: ApiRequest): Promise<unknown>;
}

export function createApiClient(
  httpClient: AxiosInstance,
  session: Session,
): ApiClient {
  async function sendWithToken(
    { body, idempotencyKey, responseSchema, ...config }: ApiRequest,
    accessToken: string | undefined,
  ): Promise<unknown> {
    const response = await httpClient.request({
      ...config,
      data: body,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Idempotency-Key': idempotencyKey,
      },
    });
    return responseSchema.parse(response.data);
  }

  return {
    async sendRequest({ isPublic, ...request }) {
      if (isPublic) {
        return sendWithToken(request, undefined);
      }
      const accessToken = await session.getAccessToken();
      try {
        return await sendWithToken(request, accessToken);
      } catch (error) {
        if (toApiError(error).code !== 'unauthorized') {
          throw error;
        }
        return sendWithToken(
          request,
          await session.replaceAccessToken(accessToken),
        );
      }
    },
  };
}
