import { useEffect } from 'react';

import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export type MentorListing = Schemas['MentorListing'];
export type MentorLoad = Schemas['MentorLoad'];
export type MentorProfile = Schemas['OwnMentorProfile'];

export function useMentors(search: string): PagedQuery<MentorListing> {
  return useApiPages('/mentors', {
    query: { search },
    keepsPreviousData: true,
    liveEvents: ['notification.created'],
  });
}

export function useMentor(mentorId: string): Query<MentorListing> {
  return useApiQuery('/mentors/{mentor_id}', { path: { mentor_id: mentorId } });
}

export function useMentorSuggestions(): Query<MentorListing[]> {
  return useApiQuery('/mentor-suggestions', { liveEvents: ['notification.created'] });
}

/** Loads every page, because the day strip marks each day that has a slot. */
export function useMentorSlots(mentorId: string): PagedQuery<Schemas['MentorSlot']> {
  const query = useApiPages('/mentors/{mentor_id}/slots', { path: { mentor_id: mentorId } });
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) {
      void fetchNextPage();
    }
  }, [data, hasNextPage, fetchStatus, isError, fetchNextPage]);
  return query;
}

export function useMentorProfile(): Query<MentorProfile | null> {
  return useApiQuery('/mentor-profile');
}

export function useSaveMentorProfile(): Mutation<Schemas['MentorProfileFields']> {
  return useApiMutation((api, body) => api.put('/mentor-profile', { body }), {
    successMessage: 'Profile saved',
  });
}

export function useSaveMentorAvailability(): Mutation<Schemas['MentorAvailability']> {
  return useApiMutation((api, body) => api.put('/mentor-profile/availability', { body }), {
    successMessage: 'Availability saved',
  });
}

export function useMentorDashboard(): Query<MentorLoad> {
  return useApiQuery('/mentor-dashboard', { liveEvents: ['notification.created'] });
}

export function useMentorLoads(search: string): PagedQuery<MentorLoad> {
  return useApiPages('/mentor-loads', { query: { search }, keepsPreviousData: true });
}

export function useMentorLoad(mentorId: string): Query<MentorLoad> {
  return useApiQuery('/mentor-loads/{mentor_id}', { path: { mentor_id: mentorId } });
}
