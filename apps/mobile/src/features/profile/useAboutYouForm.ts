import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useFormatter } from '../../formatting/FormatterContext';
import {
  type AboutYou,
  type AboutYouInput,
  createAboutYouInput,
  createAboutYouSchema,
} from './aboutYouForm';

export type AboutYouForm = UseFormReturn<AboutYouInput, unknown, AboutYou>;

export function useAboutYouForm(initial: AboutYou | null): AboutYouForm {
  const { units, today } = useFormatter();
  return useForm({
    resolver: zodResolver(createAboutYouSchema(initial, units, today)),
    defaultValues: createAboutYouInput(initial, units),
  });
}
