import type { Control, FieldValues, Path } from 'react-hook-form';

/** What every field needs: `control` comes from useDraftForm. */
export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
}
