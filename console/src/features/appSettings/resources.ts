import AppIcon from '@mui/icons-material/AppSettingsAltOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { AppSettingsPage } from './AppSettingsPage';

export const resources: ConsoleResource[] = [
  {
    name: 'app-settings',
    area: 'administration',
    icon: AppIcon,
    list: AppSettingsPage,
  },
];
