import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSave } from '@/hooks/saves/useSave';
import type { ScreenProps } from '@/types/navigation';

import { ImageViewer } from './ImageViewer';

export const ImageViewerScreen = ({ route }: ScreenProps<'ImageViewer'>): ReactElement => {
  const { saveId, attachmentId } = route.params;
  const insets = useSafeAreaInsets();
  const saveQuery = useSave(saveId);

  if (saveQuery.isPending) return <Skeleton className="flex-1 bg-black" />;
  if (!saveQuery.data) {
    return (
      <View className="flex-1 px-2" style={{ paddingTop: insets.top }}>
        <BackButton kind="close" />
        <ErrorState onRetry={saveQuery.refetch} />
      </View>
    );
  }

  return (
    <ImageViewer attachments={saveQuery.data.attachments} initialAttachmentId={attachmentId} />
  );
};
