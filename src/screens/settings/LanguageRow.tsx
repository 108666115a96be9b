import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Typography } from '@/components/ui/Typography';
import { useUpdateAppState } from '@/hooks/app/useUpdateAppState';
import { TRANSLATIONS } from '@/i18n/createI18n';
import { LANGUAGES } from '@/types/appState';

export const LanguageRow = (): ReactElement => {
  const { t, i18n } = useTranslation();
  const updateAppState = useUpdateAppState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const menuItems = LANGUAGES.map(language => ({
    label: TRANSLATIONS[language].settings.languageName,
    isSelected: language === i18n.language,
    onPress: () => updateAppState({ language }),
  }));

  return (
    <>
      <ListRow
        leading={<IconTile icon="language" tone="primary" />}
        title={t('settings.language')}
        trailing={
          <>
            <Typography color="textMuted">{t('settings.languageName')}</Typography>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title={t('settings.language')}
          items={menuItems}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
