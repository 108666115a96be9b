import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

const ICONS = { back: 'chevron-back', close: 'close' } as const;

export const BackButton = ({ kind = 'back' }: { kind?: keyof typeof ICONS }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={ICONS[kind]}
      size={24}
      label={t(`common.${kind}`)}
      onPress={() => navigation.goBack()}
    />
  );
};
