import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PURPOSE_STYLES } from '@/constants/purposeStyles';
import { type Purpose, PURPOSES } from '@/types/save';

interface PurposeChipsProps {
  isSelected: (purpose: Purpose) => boolean;
  onToggle: (purpose: Purpose) => void;
}

export const PurposeChips = ({ isSelected, onToggle }: PurposeChipsProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ChipGroup>
      {PURPOSES.map(purpose => (
        <Chip
          key={purpose}
          label={t(`saves.purpose.${purpose}`)}
          icon={PURPOSE_STYLES[purpose][isSelected(purpose) ? 'icon' : 'outlineIcon']}
          isSelected={isSelected(purpose)}
          onPress={() => onToggle(purpose)}
        />
      ))}
    </ChipGroup>
  );
};
