import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import type { EditSection } from '@/types/navigation';
import type { SaveAggregate } from '@/types/save';

const SECTIONS = [
  { section: 'takeaway', field: 'takeaway', icon: 'key-outline' },
  { section: 'note', field: 'note', icon: 'document-text-outline' },
  { section: 'moments', field: 'moments', icon: 'play-circle-outline' },
  { section: 'checklist', field: 'checklistItems', icon: 'checkbox-outline' },
  { section: 'attachments', field: 'attachments', icon: 'image-outline' },
  { section: 'relatedLinks', field: 'relatedLinks', icon: 'link-outline' },
] as const;

interface EmptySectionChipsProps {
  save: SaveAggregate;
  onAdd: (section: EditSection) => void;
}

/** One "Add…" chip for each section in which `save` has no content. */
export const EmptySectionChips = ({ save, onAdd }: EmptySectionChipsProps): ReactElement | null => {
  const { t } = useTranslation();
  const emptySections = SECTIONS.filter(({ field }) => save[field].length === 0);
  if (emptySections.length === 0) return null;

  return (
    <Section title={t('detail.addTitle')}>
      <ChipGroup>
        {emptySections.map(({ section, icon }) => (
          <Chip
            key={section}
            label={t(`saves.add.${section}`)}
            leading={<Icon name={icon} size={16} color="primary" />}
            onPress={() => onAdd(section)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
};
