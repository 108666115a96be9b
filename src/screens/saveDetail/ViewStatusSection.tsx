import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useServices } from '@/context/ServicesContext';
import { useUpdateViewStatus } from '@/hooks/detail/useUpdateViewStatus';
import { type Save, VIEW_STATUSES, type ViewStatus } from '@/types/save';

export const ViewStatusSection = ({ save }: { save: Save }): ReactElement => {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { mutate: updateViewStatus, pendingInput } = useUpdateViewStatus(save.id);

  const handleChange = (viewStatus: ViewStatus): void => {
    systemUi.playHaptic('selection');
    updateViewStatus(viewStatus);
  };

  return (
    <Section title={t('detail.viewStatus')}>
      <SegmentedControl
        values={VIEW_STATUSES}
        selectedValue={pendingInput ?? save.viewStatus}
        getLabel={viewStatus => t(`saves.viewStatus.${viewStatus}`)}
        onChange={handleChange}
      />
    </Section>
  );
};
