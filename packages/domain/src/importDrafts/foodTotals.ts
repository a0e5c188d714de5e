/** The `portionLabel` of an entry from a daily summary, which sums foods that it does not name. */
export const TOTAL_PORTION_LABELS = { day: 'Day total', meal: 'Meal total' };
