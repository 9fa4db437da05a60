import TariffIcon from '@mui/icons-material/SellOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { TariffCreation, TariffEditor, TariffList } from './tariffPages';

export const resources: ConsoleResource[] = [
  {
    name: 'tariffs',
    area: 'content',
    icon: TariffIcon,
    list: TariffList,
    create: TariffCreation,
    edit: TariffEditor,
  },
];
