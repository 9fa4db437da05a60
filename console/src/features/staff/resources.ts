import BadgeIcon from '@mui/icons-material/BadgeOutlined';
import HistoryIcon from '@mui/icons-material/HistoryOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { AccountCreation, AccountEditor, AccountList } from './accountPages';
import { AuditLog } from './AuditLog';

export const resources: ConsoleResource[] = [
  {
    name: 'accounts',
    area: 'administration',
    icon: BadgeIcon,
    recordRepresentation: 'fullName',
    list: AccountList,
    create: AccountCreation,
    edit: AccountEditor,
  },
  {
    name: 'audit-log',
    area: 'administration',
    icon: HistoryIcon,
    list: AuditLog,
  },
];
