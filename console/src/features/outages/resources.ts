import OutageIcon from '@mui/icons-material/BuildOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { OutageCreation, OutageList } from './outagePages';

export const resources: ConsoleResource[] = [
  {
    name: 'outages',
    area: 'content',
    icon: OutageIcon,
    list: OutageList,
    create: OutageCreation,
  },
];
