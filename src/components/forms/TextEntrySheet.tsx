import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { z } from 'zod';

import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useConfirmDiscard } from '@/hooks/app/useConfirmDiscard';

interface TextEntrySheetProps {
  title: string;
  message?: string;
  initialText: string;
  schema: z.ZodString;
  fieldProps: TextFieldProps;
  submitLabel: string;
  /** Receives the output of `schema`. The sheet stays open, so a failed write loses nothing. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

interface TextEntryFormProps extends TextEntrySheetProps {
  onTextChange: (text: string) => void;
}

const TextEntryForm = (props: TextEntryFormProps): ReactElement => {
  const { t } = useTranslation();
  const [text, setText] = useState(props.initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    // The sheet moves up on `keyboardDidShow`, which Android omits if the keyboard never closed.
    void KeyboardController.dismiss().then(() => inputRef.current?.focus());
  }, []);

  const handleChange = (newText: string): void => {
    setText(newText);
    setErrorMessage(undefined);
    props.onTextChange(newText);
  };

  const handleSubmit = (): void => {
    const result = props.schema.safeParse(text);
    if (result.success) props.onSubmit(result.data);
    else setErrorMessage(result.error.issues[0]?.message);
  };

  return (
    <View className="gap-3">
      <SheetHeader
        title={props.title}
        message={props.message}
        action={{ label: t('common.cancel'), onPress: props.onClose }}
      />
      <TextField
        ref={inputRef}
        value={text}
        errorMessage={errorMessage}
        autoCapitalize="sentences"
        onChangeText={handleChange}
        onSubmitEditing={props.fieldProps.multiline ? undefined : handleSubmit}
        {...props.fieldProps}
      />
      <ActionButton label={props.submitLabel} onPress={handleSubmit} />
    </View>
  );
};

/** A form with one text field. Once its text has changed, only a confirmed Cancel discards it. */
export const TextEntrySheet = (props: TextEntrySheetProps): ReactElement => {
  const confirmDiscard = useConfirmDiscard();
  const [hasChanges, setHasChanges] = useState(false);
  const handleCancel = hasChanges ? () => confirmDiscard(props.onClose) : props.onClose;

  return (
    <ModalSheet isDismissible={!hasChanges} onClose={props.onClose} onBlockedBack={handleCancel}>
      <TextEntryForm
        {...props}
        onTextChange={text => setHasChanges(text !== props.initialText)}
        onClose={handleCancel}
      />
    </ModalSheet>
  );
};
