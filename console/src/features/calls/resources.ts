import SipIcon from '@mui/icons-material/DialerSipOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { SipAccountList } from './SipAccountList';

export const resources: ConsoleResource[] = [
  {
    name: 'sip-accounts',
    area: 'administration',
    icon: SipIcon,
    list: SipAccountList,
  },
];
