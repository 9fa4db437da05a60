import {
  API_TIMEOUT_MS,
  APP_VERSION_HEADER,
  type Language,
  type StoreUrls,
  versionRefusalSchema,
} from '@domivo/domain';
import axios, { type AxiosError, type AxiosInstance } from 'axios';

/** Returns the axios instance for all requests. It adds no credentials. */
export function createHttpClient(
  apiUrl: string,
  getLanguage: () => Language,
): AxiosInstance {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: API_TIMEOUT_MS,
    // The API uses no cookie, and in a browser each request would wait to read one.
    withXSRFToken: false,
  });
  httpClient.interceptors.request.use(config => {
    config.headers.set('Accept-Language', getLanguage());
    return config;
  });
  return httpClient;
}

/** Sends `appVersion` with each request, and reports when the server refuses it. */
export function enableVersionCheck(
  httpClient: AxiosInstance,
  appVersion: string,
  onRefusal: (storeUrls: StoreUrls) => void,
): void {
  httpClient.defaults.headers.common[APP_VERSION_HEADER] = appVersion;
  httpClient.interceptors.response.use(null, (error: AxiosError) => {
    const refusal = versionRefusalSchema.safeParse(error.response?.data).data;
    if (refusal) {
      onRefusal(refusal.storeUrls);
    }
    throw error;
  });
}
