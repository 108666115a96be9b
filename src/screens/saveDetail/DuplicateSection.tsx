import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveRow } from '@/components/saves/SaveRow';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useDuplicateSave } from '@/hooks/capture/useDuplicateSave';
import type { Save } from '@/types/save';

/** Links to another save of the same item, which a short link can reveal after saving. */
export const DuplicateSection = ({ save }: { save: Save }): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const duplicateSave = useDuplicateSave(save, save.id).data;
  if (!duplicateSave) return null;

  return (
    <Section title={t('detail.alsoSavedAs')}>
      <Card>
        <SaveRow
          save={duplicateSave}
          onPress={() => navigation.push('SaveDetail', { saveId: duplicateSave.id })}
        />
      </Card>
    </Section>
  );
};
