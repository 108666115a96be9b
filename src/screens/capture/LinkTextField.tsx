import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { getSharedTextErrorMessage } from '@/utils/forms/getSharedTextErrorMessage';

import type { LinkField } from './useLinkField';

interface LinkTextFieldProps {
  linkField: LinkField;
  onPasteSeveralLinks: (text: string) => void;
}

export const LinkTextField = ({
  linkField,
  onPasteSeveralLinks,
}: LinkTextFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { text, result, changeText, confirmText } = linkField;
  const inputRef = useRef<TextInput>(null);

  const handleChange = (nextText: string): void => {
    const pasted = changeText(nextText);
    if (pasted?.kind === 'links' && pasted.links.length > 1) onPasteSeveralLinks(nextText);
  };

  const clearText = (): void => {
    changeText('');
    inputRef.current?.focus();
  };

  return (
    <TextField
      ref={inputRef}
      icon="link-outline"
      label={t('saves.link')}
      placeholder={t('saves.linkPlaceholder')}
      value={text}
      errorMessage={
        result?.kind === 'error' ? getSharedTextErrorMessage(t, result.reason) : undefined
      }
      autoFocus={result?.kind !== 'links'}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="url"
      returnKeyType="done"
      onChangeText={handleChange}
      onBlur={() => text !== '' && confirmText()}
      onClear={clearText}
    />
  );
};
