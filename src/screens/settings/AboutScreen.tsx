import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppLogo } from '@/components/guides/AppLogo';
import { DisclosureRow } from '@/components/guides/DisclosureRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';

// The paragraphs of LICENSE_FONT in @expo-google-fonts/inter, which Metro cannot import as text.
import interLicenseParagraphs from './interLicense.json';

const PRIVACY_STATEMENTS = [
  { id: 'storage', icon: 'phone-portrait', tone: 'primary' },
  { id: 'tracking', icon: 'eye-off', tone: 'success' },
  { id: 'network', icon: 'globe', tone: 'violet' },
] as const;

export const AboutScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <ScreenHeader title={t('settings.about.title')} />
      <View className="items-center gap-0.5 py-4">
        <AppLogo size={80} />
        <Typography variant="title" role="heading" className="mt-2.5">
          {t('common.appName')}
        </Typography>
        <Typography color="textMuted" selectable>
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Typography>
      </View>
      <Section title={t('settings.about.privacy')}>
        <RowGroup>
          {PRIVACY_STATEMENTS.map(({ id, icon, tone }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`settings.about.${id}Title`)}
              subtitle={t(`settings.about.${id}Message`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('settings.about.licences')}>
        <RowGroup>
          <DisclosureRow
            icon="text"
            tone="pink"
            title={t('settings.about.fontTitle')}
            subtitle={t('settings.about.fontCredit')}
            paragraphs={interLicenseParagraphs}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
};
