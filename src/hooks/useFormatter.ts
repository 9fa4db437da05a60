import { createRequiredContext } from '../utils/createRequiredContext';
import type { Formatter } from '../utils/formatter';

/** The formatter for the language and the selected contract. */
export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
