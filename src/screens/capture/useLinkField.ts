import { useState } from 'react';

import { MAX_SHARED_TEXT_LENGTH } from '@/constants/limits';
import { parseSharedText, type SharedTextResult } from '@/utils/links/parseSharedText';

/** A change of at least this many characters is a paste; no key or suggestion adds as many. */
const MIN_PASTE_LENGTH = 10;

interface LinkFieldState {
  text: string;
  /** Null while the user is typing, so that no half-typed address is ever requested. */
  result: SharedTextResult | null;
}

export interface LinkField extends LinkFieldState {
  /** True when the field holds text that the user entered. */
  isEdited: boolean;
  /** Returns the parsed text when the change was a paste, else null. */
  changeText: (text: string) => SharedTextResult | null;
  confirmText: () => SharedTextResult;
}

function parseFieldText(text: string): LinkFieldState & { result: SharedTextResult } {
  // Text past the limit would stall the native input, so only its error is shown.
  return { text: text.length > MAX_SHARED_TEXT_LENGTH ? '' : text, result: parseSharedText(text) };
}

function createInitialState(sharedText: string): LinkFieldState {
  if (sharedText.trim() === '') return { text: '', result: null };

  const { text, result } = parseFieldText(sharedText);
  // The words beside the link move to the title field.
  return { text: result.kind === 'links' ? result.links[0].url : text, result };
}

export function useLinkField(sharedText: string): LinkField {
  const [initialState] = useState(() => createInitialState(sharedText));
  const [state, setState] = useState(initialState);

  return {
    ...state,
    isEdited: state.text !== '' && state.text !== initialState.text,
    changeText: text => {
      const isPaste = text !== '' && Math.abs(text.length - state.text.length) >= MIN_PASTE_LENGTH;
      const nextState = isPaste ? parseFieldText(text) : { text, result: null };
      setState(nextState);
      return nextState.result;
    },
    confirmText: () => {
      if (state.result) return state.result;

      const nextState = parseFieldText(state.text);
      setState(nextState);
      return nextState.result;
    },
  };
}
