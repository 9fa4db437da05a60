import {
  DAY_MS,
  listPassErrors,
  optionalGuestNameSchema,
  optionalPlateSchema,
  PASS_KINDS,
  type PassTerms,
} from '@domivo/domain';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useContract } from '../../hooks/useAccount';
import { type DraftForm, useDraftForm } from '../../hooks/useDraftForm';
import { useWallClock } from '../../hooks/useWallClock';
import { useAppSelector } from '../../store/hooks';

/** Both times are wall-clock text in the contract's zone. */
type PassFormValues = Pick<PassTerms, 'kind'> &
  Record<Exclude<keyof PassTerms, 'kind'>, string>;

const DEFAULT_DURATION_MS = DAY_MS;

export function usePassForm(): DraftForm<PassFormValues, PassTerms> {
  const { toTimeMs, toWallClock } = useWallClock();
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);
  const [openedAtMs] = useState(() => Date.now() + clockOffsetMs);
  const timeSchema = z
    .string()
    .transform(wallClock => new Date(toTimeMs(wallClock)).toISOString());

  const form = useDraftForm<PassFormValues, PassTerms>({
    draftKey: `pass/${useContract().id}`,
    schema: z
      .object({
        kind: z.enum(PASS_KINDS),
        plate: optionalPlateSchema,
        guestName: optionalGuestNameSchema,
        validFrom: timeSchema,
        validTo: timeSchema,
      })
      .transform(values => ({
        ...values,
        validTo: values.kind === 'temporary' ? values.validTo : null,
      }))
      .superRefine((terms, context) => {
        for (const { field, code } of listPassErrors(
          terms,
          Date.now() + clockOffsetMs,
        )) {
          context.addIssue({ code: 'custom', path: [field], message: code });
        }
      }),
    defaultValues: {
      kind: 'temporary',
      plate: '',
      guestName: '',
      validFrom: toWallClock(openedAtMs),
      validTo: toWallClock(openedAtMs + DEFAULT_DURATION_MS),
    },
  });

  // An edit revalidates only its own field, and these fields affect the others.
  const { trigger } = form;
  const { kind, plate, validFrom } = form.values;
  useEffect(() => {
    void trigger();
  }, [trigger, kind, plate, validFrom]);

  return form;
}
