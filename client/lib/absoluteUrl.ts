import { API_URL } from './apiUrl';

/** The API gives its own photos as paths. */
export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? API_URL + url : url;
}
