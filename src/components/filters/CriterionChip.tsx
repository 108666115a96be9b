import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { FilterCriterion, SaveFilter } from '@/types/saveFilter';

interface CriterionChipProps {
  filter: SaveFilter;
  criterion: FilterCriterion;
  onPress: () => void;
}

function getValueLabels(t: TFunction, filter: SaveFilter): Record<FilterCriterion, string[]> {
  return {
    source: filter.sourceKinds.map(kind => t(`saves.sourceKind.${kind}`)),
    type: filter.contentTypes.map(type => t(`saves.contentType.${type}`)),
    purpose: filter.purposes.map(purpose => t(`saves.purpose.${purpose}`)),
    status: filter.viewStatus ? [t(`saves.viewStatus.${filter.viewStatus}`)] : [],
  };
}

/** Shows the criterion's name or, once values are chosen, the first and a count: `Learn +2`. */
export const CriterionChip = ({ filter, criterion, onPress }: CriterionChipProps): ReactElement => {
  const { t } = useTranslation();
  const valueLabels = getValueLabels(t, filter)[criterion];
  const [firstLabel = t(`filters.criterion.${criterion}`), ...otherLabels] = valueLabels;

  return (
    <Chip
      label={otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel}
      trailingIcon="chevron-down"
      isSelected={valueLabels.length > 0}
      onPress={onPress}
    />
  );
};
