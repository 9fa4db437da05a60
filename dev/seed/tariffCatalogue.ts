import { SERVICE_KINDS, type ServiceKind } from '@domivo/domain';
import type { Executor } from '../../server/src/database/connection';
import { tariffs } from '../../server/src/modules/tariffs/tables';
import { type Tariff, TARIFFS } from './tariffs';

interface CatalogueEntry extends Tariff {
  description: string;
  attributes: Record<string, string>;
}

const CATALOGUE: Record<ServiceKind, CatalogueEntry[]> = {
  internet: [
    {
      tariffName: 'Home 100',
      monthlyPriceMinorUnits: 490_00,
      description: 'Mail, calls and films on two or three devices.',
      attributes: {
        Speed: '100 Mbps',
        Traffic: 'Unlimited',
        Router: 'Your own',
      },
    },
    {
      ...TARIFFS.internet,
      description: 'Enough for a family that works and studies at home.',
      attributes: {
        Speed: '300 Mbps',
        Traffic: 'Unlimited',
        Router: 'Wi-Fi 5',
      },
    },
    {
      tariffName: 'Home 1000',
      monthlyPriceMinorUnits: 990_00,
      description: 'Fibre to the flat, for games, 4K and large files.',
      attributes: { Speed: '1 Gbps', Traffic: 'Unlimited', Router: 'Wi-Fi 6' },
    },
  ],
  tv: [
    {
      ...TARIFFS.tv,
      description: 'News, films and channels for children.',
      attributes: { Channels: '140', Archive: '72 hours', Screens: '3' },
    },
    {
      tariffName: 'TV Max',
      monthlyPriceMinorUnits: 590_00,
      description: 'Everything in TV Family, with sport and premieres.',
      attributes: { Channels: '210', Archive: '72 hours', Screens: '5' },
    },
  ],
  cctv: [
    {
      ...TARIFFS.cctv,
      description: 'Live view and a week of recordings.',
      attributes: { Archive: '7 days', Quality: 'Full HD' },
    },
    {
      tariffName: 'Archive 30 days',
      monthlyPriceMinorUnits: 550_00,
      description: 'A month of recordings, for long trips.',
      attributes: { Archive: '30 days', Quality: 'Full HD' },
    },
  ],
  intercom: [
    {
      ...TARIFFS.intercom,
      description: 'Answer the door from your phone.',
      attributes: { Calls: 'With video', Phones: 'Whole household' },
    },
  ],
  barrier: [
    {
      ...TARIFFS.barrier,
      description: 'Open the barrier and let your guests drive in.',
      attributes: { Passes: 'Up to 20', Entry: 'By number plate' },
    },
  ],
};

/** Fills an empty catalogue, so that changes made in the console last. */
export async function seedTariffCatalogue(executor: Executor): Promise<void> {
  if ((await executor.$count(tariffs)) > 0) {
    return;
  }
  const rows = SERVICE_KINDS.flatMap(kind =>
    CATALOGUE[kind].map(entry => ({
      kind,
      name: entry.tariffName,
      description: entry.description,
      monthlyPrice: entry.monthlyPriceMinorUnits,
      attributes: Object.entries(entry.attributes).map(([label, value]) => ({
        label,
        value,
      })),
    })),
  );
  await executor.insert(tariffs).values(rows).onConflictDoNothing();
}
