import type { ServiceKind } from '@domivo/domain';

export interface Tariff {
  tariffName: string;
  monthlyPriceMinorUnits: number;
}

export const TARIFFS: Record<ServiceKind, Tariff> = {
  internet: { tariffName: 'Home 300', monthlyPriceMinorUnits: 650_00 },
  tv: { tariffName: 'TV Family', monthlyPriceMinorUnits: 390_00 },
  cctv: { tariffName: 'Archive 7 days', monthlyPriceMinorUnits: 250_00 },
  intercom: { tariffName: 'Smart Entrance', monthlyPriceMinorUnits: 90_00 },
  barrier: { tariffName: 'Courtyard Access', monthlyPriceMinorUnits: 120_00 },
};
