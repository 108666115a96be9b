import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/export/ExportSheet';
import { BackupSheet } from '@/components/transfer/BackupSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAppState } from '@/hooks/app/useAppState';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useStartImport } from '@/hooks/transfer/useStartImport';
import { useStartRestore } from '@/hooks/transfer/useStartRestore';

export const DataSection = (): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const startRestore = useStartRestore();
  const startImport = useStartImport();
  const lastBackupAt = useAppState(state => state.lastBackupAt);
  const [openSheet, setOpenSheet] = useState<'backup' | 'export' | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const backupStatus =
    lastBackupAt === null
      ? t('settings.noBackup')
      : t('settings.lastBackup', { date: formatDate(lastBackupAt) });

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="shield-checkmark" tone="success" />}
          title={t('settings.backUp')}
          subtitle={backupStatus}
          onPress={() => setOpenSheet('backup')}
        />
        <ListRow
          leading={<IconTile icon="refresh" tone="warning" />}
          title={t('settings.restoreBackup')}
          onPress={startRestore}
        />
        <ListRow
          leading={<IconTile icon="download" tone="violet" />}
          title={t('settings.import')}
          onPress={startImport}
        />
        <ListRow
          leading={<IconTile icon="share" tone="primary" />}
          title={t('settings.exportAll')}
          onPress={() => setOpenSheet('export')}
        />
      </RowGroup>
      {openSheet === 'backup' && <BackupSheet onClose={closeSheet} />}
      {openSheet === 'export' && <ExportSheet saveIds="all" onClose={closeSheet} />}
    </Section>
  );
};
