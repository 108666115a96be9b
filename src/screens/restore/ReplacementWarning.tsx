import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSheet } from '@/components/transfer/BackupSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import type { VaultCounts } from '@/types/vaultCounts';

/** Says what a restore removes, and offers to back that up first. */
export const ReplacementWarning = ({ counts }: { counts: VaultCounts }): ReactElement => {
  const { t } = useTranslation();
  const [isBackupOpen, setIsBackupOpen] = useState(false);
  const { saveCount, topicCount, tryListCount } = counts;

  if (saveCount + topicCount + tryListCount === 0) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title={t('transfer.restore.emptyTitle')}
        message={t('transfer.restore.emptyMessage')}
      />
    );
  }

  return (
    <>
      <Banner
        tone="danger"
        icon="warning"
        title={t('transfer.restore.warningTitle')}
        message={t('transfer.restore.warningMessage', { count: saveCount })}
      />
      <ActionButton
        label={t('transfer.restore.backUpFirst')}
        variant="secondary"
        onPress={() => setIsBackupOpen(true)}
      />
      {isBackupOpen && <BackupSheet onClose={() => setIsBackupOpen(false)} />}
    </>
  );
};
