import ServiceRequestIcon from '@mui/icons-material/AssignmentOutlined';
import TicketIcon from '@mui/icons-material/ForumOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import {
  ServiceRequestList,
  ServiceRequestPage,
  TicketList,
} from './queuePages';
import { RequestPage } from './RequestPage';

export const resources: ConsoleResource[] = [
  {
    name: 'tickets',
    area: 'support',
    icon: TicketIcon,
    recordRepresentation: 'id',
    list: TicketList,
    show: RequestPage,
  },
  {
    name: 'service-requests',
    area: 'support',
    icon: ServiceRequestIcon,
    recordRepresentation: 'id',
    list: ServiceRequestList,
    show: ServiceRequestPage,
  },
];
