import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { ImportPage } from './ImportPage';

export const resources: ConsoleResource[] = [
  {
    name: 'imports',
    area: 'administration',
    icon: UploadIcon,
    list: ImportPage,
  },
];
