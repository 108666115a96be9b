import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useVaultCounts } from '@/hooks/saves/useVaultCounts';
import type { StagedBackup } from '@/services/backup/readBackup';

import { BackupOverview } from './BackupOverview';
import { ReplacementWarning } from './ReplacementWarning';

interface RestoreReviewProps {
  backup: StagedBackup;
  onRestore: () => void;
}

export const RestoreReview = ({ backup, onRestore }: RestoreReviewProps): ReactElement => {
  const { t } = useTranslation();
  const countsQuery = useVaultCounts();
  const [typedText, setTypedText] = useState('');
  const expectedWord = t('transfer.restore.confirmationWord');
  const prompt = t('transfer.restore.confirmationPrompt', { word: expectedWord });

  if (countsQuery.isPending) return <ListSkeleton rowCount={2} className="px-4 pt-1" />;
  if (countsQuery.isError) return <ErrorState onRetry={countsQuery.refetch} />;

  const restoreButton = (
    <ActionButton
      label={t('transfer.restore.start')}
      variant="danger"
      isDisabled={typedText.trim().toUpperCase() !== expectedWord}
      onPress={onRestore}
      className="flex-1"
    />
  );

  return (
    <ScrollScreen footer={restoreButton}>
      <View className="gap-3">
        <BackupOverview backup={backup} />
        <ReplacementWarning counts={countsQuery.data} />
      </View>
      <Section title={prompt}>
        <TextField
          label={prompt}
          value={typedText}
          onChangeText={setTypedText}
          isEmphasized
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Section>
    </ScrollScreen>
  );
};
