import type { MeterKind } from '@domivo/domain';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme/colors';

interface MeterStyle {
  icon: IconName;
  tone: Tone;
}

const METER_STYLES: Record<MeterKind, MeterStyle> = {
  cold_water: { icon: 'water-outline', tone: 'primary' },
  hot_water: { icon: 'water-thermometer-outline', tone: 'error' },
  electricity: { icon: 'lightning-bolt-outline', tone: 'warning' },
  gas: { icon: 'gas-burner', tone: 'primary' },
  heating: { icon: 'radiator', tone: 'error' },
};

interface MeterDisplay extends MeterStyle {
  name: string;
  unit: string;
  /** As in "123.456 m³". */
  formatQuantity(thousandths: number): string;
}

export function useMeterDisplay(kind: MeterKind): MeterDisplay {
  const { t } = useTranslation();
  const { formatMeterValue } = useFormatter();
  const unit = t(`meters.units.${kind}`);
  return {
    ...METER_STYLES[kind],
    name: t(`meters.kinds.${kind}`),
    unit,
    formatQuantity: value => `${formatMeterValue(value)}\u00a0${unit}`,
  };
}
