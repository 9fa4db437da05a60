import { createRequiredContext } from '../utils/createRequiredContext';
import type { Runtime } from './createRuntime';

export const [RuntimeContext, useRuntime] =
  createRequiredContext<Runtime>('RuntimeContext');
