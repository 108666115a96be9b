import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import { useUpdateTryList } from '@/hooks/tryLists/tryListMutations';
import type { TryList } from '@/types/tryList';

import { ResultNoteSheet } from './ResultNoteSheet';

export const ListResultRow = ({ tryList }: { tryList: TryList }): ReactElement => {
  const { t } = useTranslation();
  const runWhenUnlocked = useTrialGuard();
  const updateTryList = useUpdateTryList(tryList.id);
  const [isEditing, setIsEditing] = useState(false);
  const hasResult = tryList.resultNote !== '';
  const closeSheet = (): void => setIsEditing(false);

  return (
    <>
      <Touchable
        label={hasResult ? tryList.resultNote : t('tryLists.addListResult')}
        accessibilityHint={hasResult ? t('tryLists.editResult') : undefined}
        onPress={() => runWhenUnlocked(() => setIsEditing(true))}
        className="min-h-11 flex-row items-center gap-2 border-t border-border py-3"
      >
        <Typography
          weight={hasResult ? 'regular' : 'semibold'}
          color={hasResult ? 'text' : 'primary'}
          className="flex-1"
        >
          {hasResult ? tryList.resultNote : t('tryLists.addListResult')}
        </Typography>
        {!hasResult && <Icon name="create-outline" size={18} color="primary" />}
      </Touchable>
      {isEditing && (
        <ResultNoteSheet
          message={tryList.name}
          initialText={tryList.resultNote}
          onSubmit={resultNote => updateTryList.mutate({ resultNote }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
