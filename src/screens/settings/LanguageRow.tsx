import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Typography } from '@/components/ui/Typography';
import { useUpdateAppState } from '@/hooks/app/useUpdateAppState';
import { TRANSLATIONS } from '@/i18n/createI18n';
import { LANGUAGES } from '@/types/appState';

/** Above this system font scale, the language name does not fit beside the title. */
const MAX_INLINE_FONT_SCALE = 1.2;

export const LanguageRow = (): ReactElement => {
  const { t, i18n } = useTranslation();
  const updateAppState = useUpdateAppState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNameInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const languageName = t('settings.languageName');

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
        subtitle={isNameInline ? undefined : languageName}
        trailing={
          <>
            {isNameInline && <Typography color="textMuted">{languageName}</Typography>}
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
