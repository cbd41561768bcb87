import type { RequestErrorCode } from '@kinbell/domain';
import { type FormikErrors, type FormikValues, useFormik } from 'formik';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useRequest } from './useRequest';

interface FormOptions<Values, Output> {
  /** The schema that the server also applies. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** The text shown beside each field that `schema` rejects. */
  fieldMessages: Partial<Record<keyof Values, string>>;
  onSubmit(output: Output): Promise<unknown>;
}

export interface FieldProps<Value> {
  value: Value;
  error?: string;
  onChange(value: Value): void;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  hasFieldErrors: boolean;
  /** The failure of the last submission. The values are kept. */
  errorCode: RequestErrorCode | undefined;
  getFieldProps<Name extends keyof Values & string>(name: Name): FieldProps<Values[Name]>;
  submitForm(): void;
}

export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  fieldMessages,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const { runRequest, isBusy, errorCode } = useRequest();
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const fieldNames =
        schema.safeParse(values).error?.issues.map(({ path }) => String(path[0])) ?? [];
      return Object.fromEntries(
        fieldNames.map(name => [name, fieldMessages[name]])
      ) as FormikErrors<Values>;
    },
    onSubmit: values => runRequest(() => onSubmit(schema.parse(values))),
  });

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: isBusy,
    hasFieldErrors: formik.submitCount > 0 && !formik.isValid,
    errorCode,
    getFieldProps: name => ({
      value: formik.values[name],
      error: formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined,
      onChange: value => void formik.setFieldValue(name, value),
    }),
    submitForm() {
      // The keyboard could cover a field's error.
      Keyboard.dismiss();
      void formik.submitForm();
    },
  };
}
