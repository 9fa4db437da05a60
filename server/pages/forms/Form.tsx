import type { ComponentChildren, VNode } from 'preact';
import { FailureAlert } from './FailureAlert';
import { type SubmissionOptions, useSubmission } from './useSubmission';

interface FormProps<
  FieldName extends string,
> extends SubmissionOptions<FieldName> {
  submitLabel: string;
  buttonVariant?: 'filled' | 'outlined';
  isDisabled?: boolean;
  children?: ComponentChildren;
}

export function Form<FieldName extends string>({
  submitLabel,
  buttonVariant = 'filled',
  isDisabled = false,
  children,
  ...submissionOptions
}: FormProps<FieldName>): VNode {
  const { isPending, failure, submitForm } = useSubmission(submissionOptions);

  return (
    <form
      class="stack"
      method="post"
      noValidate
      onSubmit={event => {
        event.preventDefault();
        void submitForm();
      }}
    >
      {children}
      {failure && <FailureAlert failure={failure} />}
      {/* A pending button is not `disabled`, which would drop its focus. */}
      <button
        type="submit"
        class={`button button-${buttonVariant}`}
        disabled={isDisabled}
        aria-disabled={isPending || undefined}
        aria-busy={isPending}
      >
        {isPending && <span class="spinner" />}
        {submitLabel}
      </button>
    </form>
  );
}
