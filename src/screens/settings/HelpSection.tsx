import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';

import { RestorePurchaseRow } from './RestorePurchaseRow';

export const HelpSection = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Section title={t('settings.help')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="compass" tone="pink" />}
          title={t('guides.title')}
          onPress={() => navigation.navigate('Guide')}
        />
        <ListRow
          leading={<IconTile icon="help-circle" tone="primary" />}
          title={t('guides.faq.title')}
          onPress={() => navigation.navigate('Faq')}
        />
        <RestorePurchaseRow />
        <ListRow
          leading={<IconTile icon="information-circle" tone="violet" />}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Section>
  );
};
