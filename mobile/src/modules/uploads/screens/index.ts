import { UploadsScreen } from './UploadsScreen';

export const uploadScreens = { Uploads: UploadsScreen };
