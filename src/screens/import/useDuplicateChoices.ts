import { useState } from 'react';

import type { ImportDuplicate } from '@/services/import/findImportDuplicates';

export const DUPLICATE_CHOICES = ['merge', 'keepBoth'] as const;

export type DuplicateChoice = (typeof DUPLICATE_CHOICES)[number];

export interface DuplicateChoices {
  getChoice: (duplicate: ImportDuplicate) => DuplicateChoice;
  setChoice: (duplicate: ImportDuplicate, choice: DuplicateChoice) => void;
  setAllChoices: (choice: DuplicateChoice) => void;
}

export function useDuplicateChoices(): DuplicateChoices {
  const [defaultChoice, setDefaultChoice] = useState<DuplicateChoice>('merge');
  const [choicesBySaveId, setChoicesBySaveId] = useState<Record<string, DuplicateChoice>>({});

  return {
    getChoice: duplicate => choicesBySaveId[duplicate.importedSaveId] ?? defaultChoice,
    setChoice: (duplicate, choice) =>
      setChoicesBySaveId(choices => ({ ...choices, [duplicate.importedSaveId]: choice })),
    setAllChoices: choice => {
      setDefaultChoice(choice);
      setChoicesBySaveId({});
    },
  };
}
