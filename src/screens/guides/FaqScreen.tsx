import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisclosureRow } from '@/components/guides/DisclosureRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { TRIAL_DURATION_DAYS } from '@/constants/limits';

const SECTIONS = [
  {
    id: 'saving',
    entries: [
      { id: 'shareMenu', icon: 'share', tone: 'primary' },
      { id: 'previews', icon: 'image', tone: 'pink' },
      { id: 'moments', icon: 'play-circle', tone: 'violet' },
    ],
  },
  {
    id: 'transfer',
    entries: [
      { id: 'newPhone', icon: 'phone-portrait', tone: 'success' },
      { id: 'packageOrBackup', icon: 'cube', tone: 'warning' },
    ],
  },
  {
    id: 'trialAndPrivacy',
    entries: [
      { id: 'trial', icon: 'lock-open', tone: 'violet' },
      { id: 'privacy', icon: 'shield-checkmark', tone: 'success' },
    ],
  },
] as const;

export const FaqScreen = (): ReactElement => {
  const { t } = useTranslation();
  const trialDayCount = TRIAL_DURATION_DAYS;

  return (
    <ScrollScreen>
      <ScreenHeader title={t('guides.faq.title')} />
      {SECTIONS.map(section => (
        <Section key={section.id} title={t(`guides.faq.sections.${section.id}`)}>
          <RowGroup>
            {section.entries.map(({ id, icon, tone }) => (
              <DisclosureRow
                key={id}
                icon={icon}
                tone={tone}
                title={t(`guides.faq.${id}.question`)}
                paragraphs={t(`guides.faq.${id}.answer`, { trialDayCount }).split('\n')}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
};
