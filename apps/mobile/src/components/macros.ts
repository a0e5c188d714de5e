export const MACROS = [
  { field: 'proteinG', label: 'Protein', initial: 'P', tone: 'protein' },
  { field: 'carbsG', label: 'Carbs', initial: 'C', tone: 'carbs' },
  { field: 'fatG', label: 'Fat', initial: 'F', tone: 'fat' },
] as const;
