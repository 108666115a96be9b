import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';

import { FullTextSheet } from './FullTextSheet';

const MAX_INLINE_LENGTH = 600;
const MAX_INLINE_LINE_COUNT = 14;
const EXCERPT_LINE_COUNT = 7;

interface TruncatedTextProps {
  /** The title of the sheet that shows the whole text. */
  title: string;
  text: string;
}

/** Shows short text whole, and long text as an excerpt with a button that opens the rest. */
export const TruncatedText = ({ title, text }: TruncatedTextProps): ReactElement => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLong = text.length > MAX_INLINE_LENGTH || text.split('\n').length > MAX_INLINE_LINE_COUNT;
  if (!isLong) return <Typography selectable>{text}</Typography>;

  return (
    <>
      <Typography numberOfLines={EXCERPT_LINE_COUNT}>{text.slice(0, MAX_INLINE_LENGTH)}</Typography>
      <TextButton
        label={t('detail.readAll')}
        onPress={() => setIsSheetOpen(true)}
        className="-mb-2.5 -ml-2 self-start"
      />
      {isSheetOpen && (
        <FullTextSheet title={title} text={text} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
