import { mdiAlertCircleOutline } from '@mdi/js';
import type { ComponentChildren, VNode } from 'preact';
import { useTranslations } from '../i18n/translations';
import { Icon } from '../layout/Icon';
import type { Field, FieldErrorCode } from './useField';

export interface TextFieldProps {
  field: Field;
  label: string;
  /** Also the input's id and name, which password managers need to be stable. */
  autoComplete:
    'username' | 'current-password' | 'new-password' | 'tel' | 'one-time-code';
  inputMode?: 'text' | 'tel' | 'numeric';
  isMasked?: boolean;
  /** Shown below the input while it has no error. */
  hint?: string;
  trailingButton?: ComponentChildren;
}

export function TextField({
  field,
  label,
  autoComplete,
  inputMode = 'text',
  isMasked = false,
  hint,
  trailingButton,
}: TextFieldProps): VNode {
  const errorMessages: Partial<Record<FieldErrorCode, string>> =
    useTranslations().fieldErrors;
  const messageId = `${autoComplete}-message`;

  return (
    <div class="field">
      <label for={autoComplete}>{label}</label>
      <div class="field-control">
        <input
          ref={field.inputRef}
          id={autoComplete}
          name={autoComplete}
          {...(isMasked ? { type: 'password' } : { type: 'text' })}
          inputMode={inputMode}
          autocomplete={autoComplete}
          autocapitalize="none"
          autoCorrect="off"
          spellcheck={false}
          value={field.text}
          aria-required
          aria-invalid={field.error !== undefined}
          aria-describedby={messageId}
          onInput={event => field.setText(event.currentTarget.value)}
        />
        {trailingButton}
      </div>
      <div id={messageId} aria-live="polite">
        {field.error ? (
          <p class="field-message field-error">
            <Icon path={mdiAlertCircleOutline} />
            {errorMessages[field.error] ?? errorMessages.invalid_value}
          </p>
        ) : (
          hint && <p class="field-message">{hint}</p>
        )}
      </div>
    </div>
  );
}
