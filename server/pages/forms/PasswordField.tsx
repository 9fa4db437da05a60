import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useTranslations } from '../i18n/translations';
import { Icon } from '../layout/Icon';
import { TextField, type TextFieldProps } from './TextField';

type PasswordFieldProps = Pick<
  TextFieldProps,
  'field' | 'label' | 'autoComplete' | 'hint'
>;

export function PasswordField(props: PasswordFieldProps): VNode {
  const { showPassword, hidePassword } = useTranslations().fields;
  const [isMasked, setIsMasked] = useState(true);

  return (
    <TextField
      {...props}
      isMasked={isMasked}
      trailingButton={
        <button
          type="button"
          class="button button-text"
          // Keeps the focus in the input, and so the keyboard open.
          onMouseDown={event => event.preventDefault()}
          onClick={() => setIsMasked(!isMasked)}
        >
          <Icon path={isMasked ? mdiEyeOutline : mdiEyeOffOutline} />
          <span class="visually-hidden">
            {isMasked ? showPassword : hidePassword}
          </span>
        </button>
      }
    />
  );
}
