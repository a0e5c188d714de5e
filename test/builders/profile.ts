import { type ChangeDraft, draftCreate, draftSave } from '@workout-meal-log/domain/changes';
import { type Profile, PROFILE_ID } from '@workout-meal-log/domain/profile';

import { buildDailyTarget } from './targets';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    units: 'metric',
    sex: 'male',
    figure: 'male',
    heightCm: 180,
    birthYear: 1993,
    startWeightKg: 80,
    goal: 'lose',
    paceKgPerWeek: 0.5,
    activity: 'light',
    targetMode: 'fixed',
    timeZone: 'Europe/Berlin',
    ...overrides,
  };
}

/** What onboarding writes: a profile and a first target of 2,200 kcal. */
export function draftOnboarding(profile: Partial<Profile> = {}): ChangeDraft[] {
  return [
    draftCreate('profile', buildProfile(profile)),
    draftCreate('dailyTarget', buildDailyTarget()),
  ];
}

/** Drafts an edit of the default test profile. */
export function draftProfileEdit(fields: Partial<Profile>): ChangeDraft {
  return draftSave('profile', buildProfile(), buildProfile(fields));
}
