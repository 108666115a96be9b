import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveRow } from '@/components/saves/SaveRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSave } from '@/hooks/saves/useSave';
import type { SaveSummary } from '@/types/save';
import { formatTimestamp } from '@/utils/time/formatTimestamp';

interface DuplicateSheetProps {
  existingSave: SaveSummary;
  sharedSeconds: number | null;
  onAddToExisting: () => void;
  onSaveSeparately: () => void;
  onClose: () => void;
}

export const DuplicateSheet = ({
  existingSave,
  sharedSeconds,
  onAddToExisting,
  onSaveSeparately,
  onClose,
}: DuplicateSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const moments = useSave(existingSave.id).data?.moments;
  const isMomentNew = moments?.every(moment => moment.seconds !== sharedSeconds);
  const messageKey = existingSave.archived
    ? 'capture.duplicateArchivedMessage'
    : 'capture.duplicateMessage';

  return (
    <ModalSheet onClose={onClose}>
      <View className="gap-3">
        <SheetHeader
          title={t('capture.duplicateTitle')}
          message={t(messageKey, { date: formatDate(existingSave.createdAt) })}
        />
        <Card>
          <SaveRow save={existingSave} />
        </Card>
        {sharedSeconds !== null && isMomentNew && (
          <Banner
            tone="primary"
            icon="play-circle-outline"
            title={t('capture.newMomentTitle', { time: formatTimestamp(sharedSeconds) })}
            message={t('capture.newMomentMessage')}
          />
        )}
        <ActionButton
          label={t('capture.addToExisting')}
          onPress={onAddToExisting}
          className="mt-3"
        />
        <ActionButton
          label={t('capture.saveSeparately')}
          variant="secondary"
          onPress={onSaveSeparately}
        />
      </View>
    </ModalSheet>
  );
};
