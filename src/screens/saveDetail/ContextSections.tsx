import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentGrid } from '@/components/attachments/AttachmentGrid';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { TextButtonProps } from '@/components/ui/TextButton';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useShareAttachment } from '@/hooks/detail/useShareAttachment';
import type { EditSection } from '@/types/navigation';
import type { SaveAggregate } from '@/types/save';
import type { Attachment } from '@/types/saveChildren';

import { Checklist } from './Checklist';
import { MomentList } from './MomentList';
import { RelatedLinkList } from './RelatedLinkList';
import { TakeawayCallout } from './TakeawayCallout';
import { TruncatedText } from './TruncatedText';

interface ContextSectionsProps {
  save: SaveAggregate;
  onAdd: (section: EditSection) => void;
}

/** What the user has added to `save`. A section without content is not drawn. */
export const ContextSections = ({ save, onAdd }: ContextSectionsProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shareAttachment = useShareAttachment();
  const checklistTitle = t('detail.checklistProgress', {
    doneCount: save.checklistItems.filter(item => item.done).length,
    totalCount: save.checklistItems.length,
  });

  const buildAddAction = (section: EditSection): TextButtonProps => ({
    label: t('common.add'),
    accessibilityLabel: t(`saves.add.${section}`),
    onPress: () => onAdd(section),
  });

  const openAttachment = (attachment: Attachment): void => {
    if (attachment.kind === 'file') shareAttachment(attachment);
    else navigation.navigate('ImageViewer', { saveId: save.id, attachmentId: attachment.id });
  };

  return (
    <>
      {save.takeaway !== '' && <TakeawayCallout takeaway={save.takeaway} />}
      {save.moments.length > 0 && (
        <Section title={t('saves.moments')} action={buildAddAction('moments')}>
          <MomentList save={save} />
        </Section>
      )}
      {save.note !== '' && (
        <Section title={t('saves.note')}>
          <Card className="p-3.5">
            <TruncatedText title={t('saves.note')} text={save.note} />
          </Card>
        </Section>
      )}
      {save.checklistItems.length > 0 && (
        <Section title={checklistTitle} action={buildAddAction('checklist')}>
          <Checklist items={save.checklistItems} />
        </Section>
      )}
      {save.attachments.length > 0 && (
        <Section title={t('saves.attachments')} action={buildAddAction('attachments')}>
          <AttachmentGrid attachments={save.attachments} onPress={openAttachment} />
        </Section>
      )}
      {save.relatedLinks.length > 0 && (
        <Section title={t('saves.relatedLinks')} action={buildAddAction('relatedLinks')}>
          <RelatedLinkList links={save.relatedLinks} />
        </Section>
      )}
    </>
  );
};
