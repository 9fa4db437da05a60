import { useRef, useState } from 'preact/hooks';
import { getRequestFailure, type RequestFailure } from './postJson';
import type { Field, FieldErrorCode } from './useField';

export interface SubmissionOptions<FieldName extends string> {
  /** Keyed by the request's property names, in the order shown. */
  fields: Record<FieldName, Field>;
  /** Receives the parsed values. It is not called while a field is invalid. */
  onSubmit: (values: Record<FieldName, string>) => Promise<void>;
}

interface Submission {
  isPending: boolean;
  /** The last failure, unless it is shown beside a field. */
  failure: RequestFailure | undefined;
  submitForm: () => Promise<void>;
}

type FieldErrors = Partial<Record<string, FieldErrorCode>>;

function getFieldErrors({ code, errors = [] }: RequestFailure): FieldErrors {
  switch (code) {
    case 'invalid_code':
      return { code };
    case 'invalid_credentials':
      return { password: code };
    default:
      return Object.fromEntries(errors.map(error => [error.field, error.code]));
  }
}

/** Focuses the first invalid field and returns whether there is one. */
function showFieldErrors(
  fields: Record<string, Field>,
  errors: FieldErrors,
): boolean {
  const entries = Object.entries(fields);
  entries.forEach(([name, field]) => field.setError(errors[name]));
  const [, invalidField] = entries.find(([name]) => errors[name]) ?? [];
  invalidField?.inputRef.current?.focus();
  return invalidField !== undefined;
}

export function useSubmission<FieldName extends string>({
  fields,
  onSubmit,
}: SubmissionOptions<FieldName>): Submission {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<RequestFailure>();
  // A second submit event can arrive before `isPending` is rendered.
  const isPendingRef = useRef(false);

  async function submitForm(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    setFailure(undefined);
    const values: Record<string, string> = {};
    const errors: FieldErrors = {};
    for (const [name, { parseResult }] of Object.entries<Field>(fields)) {
      if (parseResult.ok) {
        values[name] = parseResult.value;
      } else {
        errors[name] = parseResult.error;
      }
    }
    if (showFieldErrors(fields, errors)) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await onSubmit(values);
    } catch (error) {
      const requestFailure = getRequestFailure(error);
      if (!showFieldErrors(fields, getFieldErrors(requestFailure))) {
        setFailure(requestFailure);
      }
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, failure, submitForm };
}
