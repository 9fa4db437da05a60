import HourglassIcon from '@mui/icons-material/HourglassTopOutlined';
import PeopleIcon from '@mui/icons-material/PeopleOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { PaymentQueue } from './paymentLists';
import { SubscriberList } from './SubscriberList';
import { SubscriberPage } from './SubscriberPage';

export const resources: ConsoleResource[] = [
  {
    name: 'subscribers',
    area: 'subscribers',
    icon: PeopleIcon,
    recordRepresentation: 'contractNumber',
    list: SubscriberList,
    show: SubscriberPage,
  },
  {
    name: 'payments',
    area: 'subscribers',
    icon: HourglassIcon,
    list: PaymentQueue,
  },
];
