import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/context/ServicesContext';
import { useUpdateSaveFlags } from '@/hooks/saves/useUpdateSaveFlags';
import type { Save } from '@/types/save';

export const FavouriteButton = ({
  save,
}: {
  save: Pick<Save, 'id' | 'favourite'>;
}): ReactElement => {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { mutate: updateFlags, pendingInput } = useUpdateSaveFlags();
  const isUpdating = pendingInput?.saveIds.includes(save.id);
  const isFavourite = isUpdating ? pendingInput?.flags.favourite : save.favourite;

  const handlePress = (): void => {
    systemUi.playHaptic('selection');
    updateFlags({ saveIds: [save.id], flags: { favourite: !isFavourite } });
  };

  return (
    <IconButton
      role="checkbox"
      label={t('saves.favourite')}
      aria-checked={isFavourite}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'favourite' : 'textMuted'}
      onPress={handlePress}
    />
  );
};
