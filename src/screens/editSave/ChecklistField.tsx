import { type ReactElement, useState } from 'react';
import { type FieldPath, useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReorderableRows } from '@/components/ui/ReorderableRows';
import { moveItem } from '@/utils/collections/moveItem';

import { ActionRow } from './ActionRow';
import { BLANK_STEP, type EditSaveValues } from './editSaveValues';
import { StepRow } from './StepRow';
import { useDeferredFocus } from './useDeferredFocus';

export const ChecklistField = (): ReactElement => {
  const { t } = useTranslation();
  const { control, getValues, setFocus, setValue } = useFormContext<EditSaveValues>();
  const { field } = useController({ control, name: 'stepOrder' });
  const { value: stepOrder, onChange: setStepOrder } = field;
  const [newestFieldName, setNewestFieldName] = useState<FieldPath<EditSaveValues>>();
  useDeferredFocus(setFocus, newestFieldName);

  const insertSteps = (rowIndex: number, texts: string[]): void => {
    const firstStepIndex = getValues('steps').length;
    const stepIndexes = texts.map((_, offset) => firstStepIndex + offset);
    texts.forEach((text, offset) =>
      setValue(`steps.${firstStepIndex + offset}`, { ...BLANK_STEP, text })
    );
    setStepOrder(stepOrder.toSpliced(rowIndex, 0, ...stepIndexes));
    setNewestFieldName(`steps.${Math.max(...stepIndexes)}.text`);
  };

  return (
    <ReorderableRows
      items={stepOrder}
      getKey={stepIndex => `step-${stepIndex}`}
      onMove={(fromIndex, toIndex) => setStepOrder(moveItem(stepOrder, fromIndex, toIndex))}
      renderRow={(stepIndex, rowIndex, handle) => (
        <StepRow
          stepIndex={stepIndex}
          position={rowIndex + 1}
          handle={handle}
          onInsertBelow={texts => insertSteps(rowIndex + 1, texts)}
          onRemove={() => setStepOrder(stepOrder.toSpliced(rowIndex, 1))}
        />
      )}
      footer={
        <ActionRow
          label={t('saves.add.checklist')}
          onPress={() => insertSteps(stepOrder.length, [''])}
        />
      }
    />
  );
};
