import OfferIcon from '@mui/icons-material/CardGiftcardOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { OfferCreation, OfferEditor, OfferList, OfferPage } from './offerPages';

export const resources: ConsoleResource[] = [
  {
    name: 'offers',
    area: 'content',
    icon: OfferIcon,
    recordRepresentation: 'title',
    list: OfferList,
    show: OfferPage,
    create: OfferCreation,
    edit: OfferEditor,
  },
];
