import type {
  BuildingRecord,
  EntranceRecord,
  FlatRecord,
} from '@domivo/domain';
import ApartmentIcon from '@mui/icons-material/ApartmentOutlined';
import HomeIcon from '@mui/icons-material/HomeOutlined';
import CityIcon from '@mui/icons-material/LocationCityOutlined';
import StairsIcon from '@mui/icons-material/StairsOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { i18nProvider } from '../../i18n/i18nProvider';
import {
  BuildingCreation,
  BuildingEditor,
  BuildingList,
} from './buildingPages';
import { ComplexCreation, ComplexEditor, ComplexList } from './complexPages';
import {
  EntranceCreation,
  EntranceEditor,
  EntranceList,
} from './entrancePages';
import { FlatCreation, FlatEditor, FlatList } from './flatPages';

export const resources: ConsoleResource[] = [
  {
    name: 'complexes',
    area: 'addresses',
    icon: CityIcon,
    list: ComplexList,
    create: ComplexCreation,
    edit: ComplexEditor,
  },
  {
    name: 'buildings',
    area: 'addresses',
    icon: ApartmentIcon,
    recordRepresentation: ({ address, complexName }: BuildingRecord) =>
      `${address} (${complexName})`,
    list: BuildingList,
    create: BuildingCreation,
    edit: BuildingEditor,
  },
  {
    name: 'entrances',
    area: 'addresses',
    icon: StairsIcon,
    recordRepresentation: (entrance: EntranceRecord) =>
      i18nProvider.translate('addresses.entrance', entrance),
    list: EntranceList,
    create: EntranceCreation,
    edit: EntranceEditor,
  },
  {
    name: 'flats',
    area: 'addresses',
    icon: HomeIcon,
    recordRepresentation: (flat: FlatRecord) =>
      i18nProvider.translate('addresses.flat', flat),
    list: FlatList,
    create: FlatCreation,
    edit: FlatEditor,
  },
];
