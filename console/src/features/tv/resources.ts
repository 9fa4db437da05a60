import GuideIcon from '@mui/icons-material/EventNoteOutlined';
import TvIcon from '@mui/icons-material/LiveTvOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { ChannelCreation, ChannelEditor, ChannelList } from './channelPages';
import { EpgImportList } from './EpgImportList';

export const resources: ConsoleResource[] = [
  {
    name: 'channels',
    area: 'content',
    icon: TvIcon,
    recordRepresentation: 'name',
    list: ChannelList,
    create: ChannelCreation,
    edit: ChannelEditor,
  },
  {
    name: 'epg-imports',
    area: 'content',
    icon: GuideIcon,
    list: EpgImportList,
  },
];
