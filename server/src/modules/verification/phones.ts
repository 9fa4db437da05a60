import { parsePhone } from '@domivo/domain/phone';
import type { Config } from '../../config';
import { createFieldProblem } from '../../http/problems';

/** Returns the `phone` field in E.164 form, if an SMS can be sent to it. */
export function parseSmsPhone(config: Config, phoneText: string): string {
  const result = parsePhone(
    phoneText,
    config.OPERATOR_COUNTRY,
    config.SMS_ALLOWED_COUNTRIES ?? [config.OPERATOR_COUNTRY],
  );
  if (!result.ok) {
    throw createFieldProblem([{ field: 'phone', code: result.error }]);
  }
  return result.value;
}
