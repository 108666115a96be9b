import { useState } from 'react';

import { MAX_SHARED_TEXT_LENGTH } from '@/constants/limits';
import type { CaptureParams } from '@/types/navigation';
import { parseSharedText, type SharedTextResult } from '@/utils/links/parseSharedText';
import { suggestTitle } from '@/utils/links/suggestTitle';

import { isPastedChange } from './isPastedChange';

interface LinkFieldState {
  text: string;
  /** Null while the user is typing, so that no half-typed address is ever requested. */
  result: SharedTextResult | null;
  /** The words that came with the link. Typing keeps them; a paste or clearing drops them. */
  suggestedTitle: string | null;
}

export interface LinkField extends LinkFieldState {
  /** True when the field holds text that the user entered. */
  isEdited: boolean;
  /** Returns the parsed text when the change was a paste, else null. */
  changeText: (text: string) => SharedTextResult | null;
  confirmText: () => SharedTextResult;
}

const EMPTY_STATE: LinkFieldState = { text: '', result: null, suggestedTitle: null };

function parseFieldText(
  text: string,
  fallbackTitle: string | null
): LinkFieldState & { result: SharedTextResult } {
  const result = parseSharedText(text);
  if (result.kind === 'links' && result.links.length === 1) {
    // The words beside the link move to the title field.
    const suggestedTitle = result.suggestedTitle ?? fallbackTitle;
    return { text: result.links[0].url, result, suggestedTitle };
  }

  // Text past the limit would stall the native input, so only its error is shown.
  const visibleText = text.length > MAX_SHARED_TEXT_LENGTH ? '' : text;
  return { text: visibleText, result, suggestedTitle: fallbackTitle };
}

function applyTextChange(state: LinkFieldState, text: string): LinkFieldState {
  if (text === '') return EMPTY_STATE;
  if (isPastedChange(state.text, text)) return parseFieldText(text, null);
  return { ...state, text, result: null };
}

export function useLinkField(share: CaptureParams): LinkField {
  const [initialState] = useState(() =>
    share.text.trim() === ''
      ? EMPTY_STATE
      : parseFieldText(share.text, suggestTitle(share.title ?? ''))
  );
  const [state, setState] = useState(initialState);

  return {
    ...state,
    isEdited: state.text !== '' && state.text !== initialState.text,
    changeText: text => {
      const nextState = applyTextChange(state, text);
      setState(nextState);
      return nextState.result;
    },
    confirmText: () => {
      if (state.result) return state.result;

      const nextState = parseFieldText(state.text, state.suggestedTitle);
      setState(nextState);
      return nextState.result;
    },
  };
}
