// SCAFFOLD: replace with the exports of the feature.
export const onboardingRoutes = { Onboarding: (): null => null };
