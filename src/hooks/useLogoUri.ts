import { useRuntime } from './useRuntime';

/** Turns an institution's `logoUrl`, which is a path on the API, into an image address. */
export function useLogoUri(logoUrl: string | null): string | null {
  const { apiUrl } = useRuntime().config;
  return logoUrl && apiUrl + logoUrl;
}
