import { API_TIMEOUT_MS, type Language } from '@domivo/domain';
import axios, { type AxiosInstance } from 'axios';

/** Returns the axios instance for all requests. It adds no credentials. */
export function createHttpClient(
  apiUrl: string,
  getLanguage: () => Language,
): AxiosInstance {
  const httpClient = axios.create({ baseURL: apiUrl, timeout: API_TIMEOUT_MS });
  httpClient.interceptors.request.use(config => {
    config.headers.set('Accept-Language', getLanguage());
    return config;
  });
  return httpClient;
}
