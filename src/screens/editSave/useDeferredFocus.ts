import { useEffect } from 'react';
import type { FieldPath, UseFormSetFocus } from 'react-hook-form';

import type { EditSaveValues } from './editSaveValues';

/** A sortable row is off screen until it is measured, and focusing it would scroll there. */
const LAYOUT_DELAY_MS = 120;

/** Focuses the field `name` once its row has been laid out, and again whenever `name` changes. */
export function useDeferredFocus(
  setFocus: UseFormSetFocus<EditSaveValues>,
  name: FieldPath<EditSaveValues> | undefined
): void {
  useEffect(() => {
    if (!name) return undefined;

    const timer = setTimeout(() => setFocus(name), LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [setFocus, name]);
}
