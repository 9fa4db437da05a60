import PersonRemoveIcon from '@mui/icons-material/PersonRemoveOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { DeletionList } from './DeletionList';

export const resources: ConsoleResource[] = [
  {
    name: 'data-deletions',
    area: 'subscribers',
    icon: PersonRemoveIcon,
    list: DeletionList,
  },
];
