import BuildIcon from '@mui/icons-material/BuildOutlined';
import CallIcon from '@mui/icons-material/CallOutlined';
import FeedIcon from '@mui/icons-material/FeedOutlined';
import HowToRegIcon from '@mui/icons-material/HowToRegOutlined';
import PinIcon from '@mui/icons-material/PinOutlined';
import SpeedIcon from '@mui/icons-material/SpeedOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { RequestPage } from '../requests/RequestPage';
import { ContactCreation, ContactEditor, ContactList } from './contactPages';
import { FlatCodeList } from './FlatCodeList';
import { ManagementRequestList } from './ManagementRequestList';
import { MembershipList } from './MembershipList';
import { MeterCreation, MeterEditor, MeterList } from './meterPages';
import { NoticeCreation, NoticeEditor, NoticeList } from './noticePages';

export const resources: ConsoleResource[] = [
  {
    name: 'management-requests',
    area: 'complex',
    icon: BuildIcon,
    recordRepresentation: 'id',
    list: ManagementRequestList,
    show: RequestPage,
  },
  {
    name: 'memberships',
    area: 'complex',
    icon: HowToRegIcon,
    list: MembershipList,
  },
  { name: 'flat-codes', area: 'complex', icon: PinIcon, list: FlatCodeList },
  {
    name: 'notices',
    area: 'complex',
    icon: FeedIcon,
    recordRepresentation: 'title',
    list: NoticeList,
    create: NoticeCreation,
    edit: NoticeEditor,
  },
  {
    name: 'meters',
    area: 'complex',
    icon: SpeedIcon,
    recordRepresentation: 'serial',
    list: MeterList,
    create: MeterCreation,
    edit: MeterEditor,
  },
  {
    name: 'management-contacts',
    area: 'complex',
    icon: CallIcon,
    recordRepresentation: 'name',
    list: ContactList,
    create: ContactCreation,
    edit: ContactEditor,
  },
];
