import { isInputErrorCode, SMS_CODE_LENGTH } from '@domivo/domain';
import { useTranslation } from 'react-i18next';
import type { ApiErrorCode } from '../../services/apiError';

/** Words a field's error, whose message is an input or an API error code. */
export function useFieldErrorMessage(
  error: { message?: string } | undefined,
  errorValues?: Record<string, string | number>,
): string | undefined {
  const { t } = useTranslation();
  if (!error) {
    return undefined;
  }
  if (isInputErrorCode(error.message)) {
    return t(`inputErrors.${error.message}`, {
      codeLength: SMS_CODE_LENGTH,
      ...errorValues,
    });
  }
  return t([
    `errors.${error.message as ApiErrorCode}`,
    'inputErrors.invalid_value',
  ]);
}
