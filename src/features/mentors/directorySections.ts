import type { MentorListing } from '@/hooks/api/useMentors';

export interface DirectoryEntry {
  mentor: MentorListing;
  section: 'Your mentors' | 'Suggested for you' | 'More mentors';
}

/** Lists each mentor once: the candidate's own, then the suggestions, then the rest. */
export function buildDirectoryEntries(
  mentors: MentorListing[],
  suggestions: MentorListing[],
): DirectoryEntry[] {
  const others = mentors.filter(mentor => !suggestions.some(({ id }) => id === mentor.id));
  return [
    ...createEntries(
      'Your mentors',
      others.filter(mentor => mentor.isConnected),
    ),
    ...createEntries('Suggested for you', suggestions),
    ...createEntries(
      'More mentors',
      others.filter(mentor => !mentor.isConnected),
    ),
  ];
}

function createEntries(
  section: DirectoryEntry['section'],
  mentors: MentorListing[],
): DirectoryEntry[] {
  return mentors.map(mentor => ({ mentor, section }));
}
