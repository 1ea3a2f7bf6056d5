import type { Candidate } from '@/hooks/api/useCandidates';
import type { Group } from '@/hooks/api/useGroups';
import { matchesSearch } from '@/utils/text';
import { flattenTree, type TreeEntry } from '@/utils/trees';

/** A row of the Groups tab. */
export type DirectoryRow = { key: string; section: string } & (
  | { kind: 'treeGroup' | 'matchedGroup'; entry: TreeEntry<Group> }
  | { kind: 'candidate'; candidate: Candidate }
  | { kind: 'allCandidates' }
);

export function buildTreeRows(groups: Group[], collapsedIds: string[]): DirectoryRow[] {
  const rows = flattenTree(groups)
    .filter(({ ancestors }) => !ancestors.some(ancestor => collapsedIds.includes(ancestor.id)))
    .map<DirectoryRow>(entry => ({ kind: 'treeGroup', key: entry.node.id, section: '', entry }));
  return rows.length > 0
    ? [...rows, { kind: 'allCandidates', key: 'all', section: 'Everyone' }]
    : [];
}

export function buildSearchRows(
  groups: Group[],
  candidates: Candidate[],
  search: string,
): DirectoryRow[] {
  const groupRows = flattenTree(groups)
    .filter(({ node }) => matchesSearch(node.name, search))
    .map<DirectoryRow>(entry => ({
      kind: 'matchedGroup',
      key: entry.node.id,
      section: 'Groups',
      entry,
    }));
  const candidateRows = candidates.map<DirectoryRow>(candidate => ({
    kind: 'candidate',
    key: candidate.id,
    section: 'Candidates',
    candidate,
  }));
  return [...groupRows, ...candidateRows];
}
