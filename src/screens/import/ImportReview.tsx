import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkippedRowsSummary } from '@/components/bookmarks/SkippedRowsSummary';
import { ActionButton } from '@/components/ui/ActionButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { Section } from '@/components/ui/Section';

import { DuplicateCard } from './DuplicateCard';
import { ImportOverview, type ImportOverviewProps } from './ImportOverview';
import type { DuplicateChoices } from './useDuplicateChoices';

interface ImportReviewProps extends ImportOverviewProps {
  choices: DuplicateChoices;
  onImport: () => void;
}

export const ImportReview = ({
  fileName,
  stagedImport,
  choices,
  onImport,
}: ImportReviewProps): ReactElement => {
  const { t } = useTranslation();
  const { saves, duplicates, skippedRows } = stagedImport;
  const areAllMerged = duplicates.every(duplicate => choices.getChoice(duplicate) === 'merge');
  const bulkChoice = areAllMerged ? 'keepBoth' : 'merge';
  const bulkAction = {
    label: t(`transfer.import.bulkChoice.${bulkChoice}`),
    onPress: () => choices.setAllChoices(bulkChoice),
  };

  const header = (
    <View className="px-4 pt-1">
      <ImportOverview fileName={fileName} stagedImport={stagedImport} />
      <SkippedRowsSummary skippedRows={skippedRows} />
      {duplicates.length > 0 && (
        <Section
          title={t('transfer.import.duplicatesTitle')}
          action={duplicates.length > 1 ? bulkAction : undefined}
        />
      )}
    </View>
  );

  return (
    <View className="flex-1">
      <FlashList
        data={duplicates}
        extraData={choices}
        keyExtractor={duplicate => duplicate.importedSaveId}
        ListHeaderComponent={header}
        ListFooterComponent={<View className="h-3" />}
        renderItem={({ item }) => (
          <DuplicateCard
            existingSave={item.existingSave}
            choice={choices.getChoice(item)}
            onChoiceChange={choice => choices.setChoice(item, choice)}
          />
        )}
      />
      <BottomBar>
        <ActionButton
          label={t('transfer.import.start', { count: saves.length })}
          isDisabled={saves.length === 0}
          onPress={onImport}
          className="flex-1"
        />
      </BottomBar>
    </View>
  );
};
