import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLinkActions } from '@/hooks/opening/useLinkActions';
import type { Save } from '@/types/save';

export const LinkSection = ({ save }: { save: Save }): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { shareLink } = useLinkActions();

  return (
    <Section title={t('saves.link')}>
      <Card>
        <ListRow
          title={t('detail.savedOn', { date: formatDate(save.createdAt) })}
          subtitle={save.url}
          maxLineCount={3}
          trailing={
            <IconButton
              icon="share-outline"
              color="primary"
              label={t('opening.shareLink')}
              onPress={() => shareLink(save.url)}
              className="-mr-2.5"
            />
          }
        />
      </Card>
    </Section>
  );
};
