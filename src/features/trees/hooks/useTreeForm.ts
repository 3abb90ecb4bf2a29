import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { treeFormSchema, type TreeFormValues, type ValidTreeFormValues } from '../schema';

export type TreeFormState = UseFormReturn<TreeFormValues, unknown, ValidTreeFormValues>;

export interface TreeFieldProps {
  form: TreeFormState;
}

export function useTreeForm(defaultValues: TreeFormValues): TreeFormState {
  return useForm<TreeFormValues, unknown, ValidTreeFormValues>({
    resolver: zodResolver(treeFormSchema),
    defaultValues,
  });
}
