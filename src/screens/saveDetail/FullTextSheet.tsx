import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { Typography } from '@/components/ui/Typography';
import { splitTextBlocks } from '@/utils/text/splitTextBlocks';

interface FullTextSheetProps {
  title: string;
  text: string;
  onClose: () => void;
}

function renderBlock({ item }: { item: string }): ReactElement {
  return <Typography selectable>{item}</Typography>;
}

export const FullTextSheet = ({ title, text, onClose }: FullTextSheetProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ModalSheet isTall onClose={onClose}>
      <SheetHeader title={title} action={{ label: t('common.done'), onPress: onClose }} />
      <BottomSheetFlatList data={splitTextBlocks(text)} renderItem={renderBlock} />
    </ModalSheet>
  );
};
