import CampaignIcon from '@mui/icons-material/CampaignOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { MessageCreation } from './MessageCreation';
import { MessageList, MessagePage } from './messagePages';

export const resources: ConsoleResource[] = [
  {
    name: 'important-messages',
    area: 'content',
    icon: CampaignIcon,
    recordRepresentation: 'title',
    list: MessageList,
    show: MessagePage,
    create: MessageCreation,
  },
];
