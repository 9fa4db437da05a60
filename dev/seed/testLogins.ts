import { SERVICE_KINDS } from '@domivo/domain';
import type { ContractDefinition } from './contracts';

export interface TestLogin extends ContractDefinition {
  description: string;
}

const DEFAULTS = {
  password: 'domivo-test',
  historyMonthCount: 12,
  isLinked: true,
};

const LINDEN_PARK = {
  complexName: 'Linden Park',
  buildingAddress: '12 Lipovaya Street',
  isBuildingConnected: true,
};

export const TEST_LOGINS: [TestLogin, ...TestLogin[]] = [
  {
    ...DEFAULTS,
    description: 'A debt of 350, 12 months of charges, and every service',
    contractNumber: '0012345',
    phone: '+79005550101',
    holderName: 'Anna Sokolova',
    flat: { ...LINDEN_PARK, entranceName: '2', flatNumber: '45' },
    balanceMinorUnits: -350_00,
    serviceKinds: SERVICE_KINDS,
  },
  {
    ...DEFAULTS,
    description:
      'A new request to suspend TV, and an open ticket; sign in by phone to see two contracts',
    contractNumber: '0020417',
    phone: '+79005550102',
    holderName: 'Pavel Orlov',
    flat: { ...LINDEN_PARK, entranceName: '1', flatNumber: '8' },
    balanceMinorUnits: 1_240_50,
    serviceKinds: ['internet', 'tv', 'intercom', 'barrier'],
  },
  {
    ...DEFAULTS,
    description:
      'The second contract: another time zone, and a building without My Complex',
    contractNumber: '0031986',
    phone: '+79005550102',
    holderName: 'Pavel Orlov',
    flat: {
      complexName: 'Iset Riverside',
      buildingAddress: '7 Naberezhnaya Street',
      entranceName: '3',
      flatNumber: '102',
      timeZone: 'Asia/Yekaterinburg',
      isBuildingConnected: false,
    },
    balanceMinorUnits: -900_00,
    serviceKinds: ['internet', 'cctv'],
    historyMonthCount: 7,
  },
  {
    ...DEFAULTS,
    description: 'Internet only, and a flat to register in My Complex',
    contractNumber: '0045210',
    phone: '+79005550103',
    holderName: 'Elena Kim',
    flat: { ...LINDEN_PARK, entranceName: '2', flatNumber: '51' },
    balanceMinorUnits: 0,
    serviceKinds: ['internet'],
    historyMonthCount: 0,
  },
  {
    ...DEFAULTS,
    description:
      'A phone with no linked contract; sign in by phone, then link this one',
    contractNumber: '0058833',
    phone: '+79005550104',
    holderName: 'Timur Aliev',
    flat: { ...LINDEN_PARK, entranceName: '3', flatNumber: '77' },
    balanceMinorUnits: 85_00,
    serviceKinds: ['internet', 'tv', 'intercom'],
    historyMonthCount: 3,
    isLinked: false,
  },
  {
    ...DEFAULTS,
    description: 'A new account with empty lists, and two cameras to add',
    contractNumber: '0067104',
    phone: '+79005550110',
    holderName: 'Maria Volkova',
    flat: {
      complexName: 'Maple Court',
      buildingAddress: '3 Klenovaya Street',
      entranceName: '1',
      flatNumber: '14',
      isBuildingConnected: false,
    },
    balanceMinorUnits: 0,
    serviceKinds: ['internet', 'cctv'],
    historyMonthCount: 0,
  },
];
