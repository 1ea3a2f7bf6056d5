import type { Group } from '@/hooks/api/useGroups';
import { formatCount } from '@/utils/text';
import type { TreeEntry } from '@/utils/trees';

export function formatGroupPath(names: readonly string[]): string {
  return names.join(' › ');
}

/** "Campus A › Year 12 · 48 candidates" */
export function describeGroup({ node, ancestors }: TreeEntry<Group>): string {
  const path = formatGroupPath(ancestors.map(ancestor => ancestor.name));
  return [path, formatCount(node.candidateCount, 'candidate')].filter(Boolean).join(' · ');
}
