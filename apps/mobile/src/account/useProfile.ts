import { type Profile, PROFILE_ID } from '@workout-meal-log/domain/profile';
import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

export const ProfileContext = createContext<Profile | null>(null);

/** For screens after onboarding, where the profile exists. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  invariant(profile, `useProfile requires the profile row ${PROFILE_ID}`);
  return profile;
}
