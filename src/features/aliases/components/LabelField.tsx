import {zodResolver} from '@hookform/resolvers/zod';
import {aliasLabelSchema} from '@porchlight/core/schemas/alias';
import type {ReactElement} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {FormField} from '../../../shared/components/FormField';

const formSchema = z.object({label: aliasLabelSchema});
type LabelForm = UseFormReturn<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;

export function useLabelForm(label: string | null): LabelForm {
  return useForm({resolver: zodResolver(formSchema), defaultValues: {label: label ?? ''}});
}

export function LabelField({
  form,
  onSubmit,
}: {
  form: LabelForm;
  onSubmit: () => void;
}): ReactElement {
  return (
    <FormField
      control={form.control}
      name="label"
      label="Label (optional)"
      hint="Such as “Shopping”. Only you see it."
      autoCapitalize="sentences"
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
