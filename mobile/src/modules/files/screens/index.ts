import { PhotoViewerScreen } from './PhotoViewerScreen';

export const fileScreens = {
  PhotoViewer: { screen: PhotoViewerScreen, options: { animation: 'fade' } },
} as const;
