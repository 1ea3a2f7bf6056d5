import { useRuntime } from './useRuntime';
import { useInstitution } from './useSession';

/** The address of the server's page that opens `linkPath`. Unlike a deep link, any app opens it. */
export function useWebLink(linkPath: string): string {
  const { apiUrl } = useRuntime().config;
  const { id } = useInstitution();
  return `${apiUrl}/open?institution=${id}#${linkPath}`;
}
