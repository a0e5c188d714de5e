// SCAFFOLD: replace with the exports of the feature.
export const workoutRoutes = { LogWorkout: (): null => null };
