import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import {
  type ApiError,
  type ApiErrorCode,
  toApiError,
} from '../services/apiError';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  draftChanged,
  type FormDraft,
  selectDraft,
} from '../store/userDataSlice';
import { useAccount } from './useAccount';

interface DraftFormOptions<Input extends FieldValues, Output> {
  /** Identifies the draft among the user's, as in `pay/${contract.id}`. */
  draftKey: string;
  /** An object of the domain's field schemas. */
  schema: z.ZodType<Output, Input>;
  /** JSON values. When they change, the unedited fields follow. */
  defaultValues: NoInfer<Input>;
  /** Fields that are never stored, such as an SMS code. */
  secretFields?: Path<NoInfer<Input>>[];
  /** The field beside which each of these server errors is shown. */
  errorFields?: Partial<Record<ApiErrorCode, Path<NoInfer<Input>>>>;
}

export interface DraftForm<Input extends FieldValues, Output> extends Pick<
  UseFormReturn<Input, unknown, Output>,
  'control' | 'setValue' | 'trigger'
> {
  values: Input;
  /** The schema's output, or undefined while a field is invalid. */
  parsedValues: Output | undefined;
  hasDraft: boolean;
  isSubmitting: boolean;
  /** The last submission's failure, unless it is shown beside a field. */
  submitError: ApiError | null;
  /** Returns a handler that passes valid values to `onSubmit`, which can throw. */
  createSubmitHandler(
    onSubmit: (values: Output) => Promise<void> | void,
  ): () => Promise<void>;
  /** Deletes the stored draft. Call it once the server has accepted the form. */
  clearDraft(): void;
  /** Deletes the draft and restores the default values. */
  discardChanges(): void;
}

/**
 * A validated form whose edits are stored for the signed-in user. They outlast
 * leaving the screen, a restart and an expired session.
 */
export function useDraftForm<Input extends FieldValues, Output>({
  draftKey,
  schema,
  defaultValues,
  secretFields = [],
  errorFields = {},
}: DraftFormOptions<Input, Output>): DraftForm<Input, Output> {
  const dispatch = useAppDispatch();
  const userId = useAccount().user.id;
  const draft = useAppSelector(state => selectDraft(state, draftKey));
  const [submitError, setSubmitError] = useState<ApiError | null>(null);
  const isSubmissionRunning = useRef(false);

  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { ...defaultValues, ...draft } as DefaultValues<Input>,
  });

  function storeDraft(editedValues: FormDraft): void {
    dispatch(draftChanged({ userId, draftKey, draft: editedValues }));
  }

  function storeEditedValues(): void {
    const editedEntries = Object.entries(form.getValues()).filter(
      ([name, value]) =>
        !secretFields.includes(name as Path<Input>) &&
        JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
    );
    storeDraft(Object.fromEntries(editedEntries));
  }

  const handleEdit = useEffectEvent(() => {
    storeEditedValues();
    setSubmitError(null);
  });

  useEffect(() => {
    // A reset has no field name, and is not an edit.
    const subscription = form.watch(
      (_values, { name }) => name && handleEdit(),
    );
    return () => subscription.unsubscribe();
  }, [form]);

  const applyDefaults = useEffectEvent(() => {
    form.reset(
      { ...defaultValues, ...draft },
      { keepTouched: true, keepFieldsRef: true },
    );
    if (draft) {
      storeEditedValues();
      void form.trigger();
    }
  });

  const serializedDefaults = JSON.stringify(defaultValues);
  useEffect(() => applyDefaults(), [draftKey, serializedDefaults]);

  // On a small phone, the error above the button and the keyboard together
  // cover every field, so only one of them is shown at a time.
  useEffect(() => {
    if (submitError) {
      Keyboard.dismiss();
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        setSubmitError(null),
      );
      return () => subscription.remove();
    }
  }, [submitError]);

  function showError(error: ApiError): void {
    const mappedField = errorFields[error.code];
    const fieldErrors = mappedField
      ? [{ field: mappedField, code: error.code }]
      : (error.fieldErrors ?? []).filter(({ field }) => field in defaultValues);
    for (const { field, code } of fieldErrors) {
      form.setError(field as Path<Input>, { message: code });
    }
    setSubmitError(fieldErrors.length > 0 ? null : error);
  }

  const values = form.watch();

  return {
    control: form.control,
    setValue: form.setValue,
    trigger: form.trigger,
    values,
    parsedValues: schema.safeParse(values).data,
    hasDraft: draft !== undefined,
    isSubmitting: form.formState.isSubmitting,
    submitError,
    createSubmitHandler: onSubmit => async () => {
      // A second tap can arrive before the render that disables the button.
      if (isSubmissionRunning.current) {
        return;
      }
      isSubmissionRunning.current = true;
      setSubmitError(null);
      try {
        await form.handleSubmit(onSubmit)();
      } catch (error) {
        showError(toApiError(error));
      } finally {
        isSubmissionRunning.current = false;
      }
    },
    clearDraft: () => storeDraft({}),
    discardChanges() {
      storeDraft({});
      setSubmitError(null);
      form.reset(defaultValues, { keepFieldsRef: true });
    },
  };
}
