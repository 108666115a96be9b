import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveThumbnail } from '@/components/saves/SaveThumbnail';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SaveHeadline } from '@/types/save';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';

import { DUPLICATE_CHOICES, type DuplicateChoice } from './useDuplicateChoices';

interface DuplicateCardProps {
  existingSave: SaveHeadline;
  choice: DuplicateChoice;
  onChoiceChange: (choice: DuplicateChoice) => void;
}

export const DuplicateCard = ({
  existingSave,
  choice,
  onChoiceChange,
}: DuplicateCardProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card className="mx-4 mb-3 pt-1.5">
      <ListRow
        title={getDisplayTitle(existingSave)}
        subtitle={getDisplayCreator(existingSave)}
        maxLineCount={2}
        leading={<SaveThumbnail save={existingSave} size={48} />}
      />
      <View className="px-3.5 pb-3.5 pt-1">
        <SegmentedControl
          values={DUPLICATE_CHOICES}
          selectedValue={choice}
          getLabel={value => t(`transfer.import.choice.${value}`)}
          onChange={onChoiceChange}
        />
      </View>
    </Card>
  );
};
