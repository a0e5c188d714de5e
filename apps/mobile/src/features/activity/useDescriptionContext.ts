import { useFormatter } from '../../formatting/FormatterContext';
import { useExercises } from '../exercises';
import type { DescriptionContext } from './descriptions/RowDescription';

export function useDescriptionContext(): DescriptionContext {
  const { getExercise } = useExercises();
  return { ...useFormatter(), getExercise };
}
