import type { ReactElement } from 'react';

import { SaveLoader } from '@/components/saves/SaveLoader';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/types/navigation';

import { ImageViewer } from './ImageViewer';

export const ImageViewerScreen = ({ route }: ScreenProps<'ImageViewer'>): ReactElement => (
  <SaveLoader saveId={route.params.saveId} skeleton={<Skeleton className="flex-1 bg-black" />}>
    {save => (
      <ImageViewer attachments={save.attachments} initialAttachmentId={route.params.attachmentId} />
    )}
  </SaveLoader>
);
