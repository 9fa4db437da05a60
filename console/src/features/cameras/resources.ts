import VideocamIcon from '@mui/icons-material/VideocamOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { CameraDetails } from './CameraDetails';
import { CameraCreation, CameraEditor, CameraList } from './cameraPages';

export const resources: ConsoleResource[] = [
  {
    name: 'cameras',
    area: 'access',
    icon: VideocamIcon,
    recordRepresentation: 'serial',
    list: CameraList,
    show: CameraDetails,
    create: CameraCreation,
    edit: CameraEditor,
  },
];
