import { DAY_MS } from './durations';
import { METER_VALUE_SCALE } from './input/meterValue';
import type { MeterKind } from './schemas/meters';

export const CONSUMPTION_MONTH_COUNT = 12;

const MONTH_MS = 30 * DAY_MS;

/** In whole units; several times what a large household uses. */
const MAX_EXPECTED_MONTHLY_CONSUMPTION: Record<MeterKind, number> = {
  cold_water: 30,
  hot_water: 20,
  electricity: 800,
  gas: 300,
  heating: 5,
};

/** Whether `consumption` thousandths in `elapsedMs` is probably a typing error. */
export function isConsumptionJump(
  kind: MeterKind,
  consumption: number,
  elapsedMs: number,
): boolean {
  const monthCount = Math.max(1, elapsedMs / MONTH_MS);
  return (
    consumption >
    MAX_EXPECTED_MONTHLY_CONSUMPTION[kind] * METER_VALUE_SCALE * monthCount
  );
}
