import CameraIcon from '@mui/icons-material/CameraOutdoorOutlined';
import DoorbellIcon from '@mui/icons-material/DoorbellOutlined';
import FenceIcon from '@mui/icons-material/FenceOutlined';
import ShieldIcon from '@mui/icons-material/VerifiedUserOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import {
  BarrierCreation,
  BarrierEditor,
  BarrierList,
  IntercomCreation,
  IntercomEditor,
  IntercomList,
} from './devicePages';
import { GuardPage } from './GuardPage';
import {
  PlateCameraCreation,
  PlateCameraEditor,
  PlateCameraList,
} from './plateCameraPages';

export const resources: ConsoleResource[] = [
  { name: 'passes', area: 'access', icon: ShieldIcon, list: GuardPage },
  {
    name: 'intercoms',
    area: 'access',
    icon: DoorbellIcon,
    list: IntercomList,
    create: IntercomCreation,
    edit: IntercomEditor,
  },
  {
    name: 'barriers',
    area: 'access',
    icon: FenceIcon,
    recordRepresentation: ({ name, complexName }) => `${name}, ${complexName}`,
    list: BarrierList,
    create: BarrierCreation,
    edit: BarrierEditor,
  },
  {
    name: 'plate-cameras',
    area: 'access',
    icon: CameraIcon,
    list: PlateCameraList,
    create: PlateCameraCreation,
    edit: PlateCameraEditor,
  },
];
