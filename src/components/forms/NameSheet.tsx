import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { TextField } from '@/components/ui/TextField';
import { createTextSchema } from '@/utils/forms/createTextSchema';

interface NameSheetProps {
  title: string;
  placeholder?: string;
  initialName?: string;
  maxLength: number;
  submitLabel: string;
  /** Returns an error message for a name that passes the length rules, or undefined. */
  validateName?: (name: string) => string | undefined;
  /** Receives the trimmed name. The sheet stays open, so a failed write loses nothing. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

const NameForm = (props: NameSheetProps): ReactElement => {
  const { t } = useTranslation();
  const [name, setName] = useState(props.initialName ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  const handleChange = (text: string): void => {
    setName(text);
    setErrorMessage(undefined);
  };

  const handleSubmit = (): void => {
    const nameSchema = createTextSchema(t, props.maxLength).min(1, t('common.nameRequired'));
    const result = nameSchema.safeParse(name);
    if (!result.success) return setErrorMessage(result.error.issues[0]?.message);

    const message = props.validateName?.(result.data);
    if (message) return setErrorMessage(message);
    props.onSubmit(result.data);
  };

  return (
    <View className="gap-3">
      <SheetHeader title={props.title} />
      <TextField
        label={t('common.name')}
        placeholder={props.placeholder}
        value={name}
        errorMessage={errorMessage}
        autoFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <ActionButton label={props.submitLabel} onPress={handleSubmit} />
    </View>
  );
};

/** Asks for the name of a Topic or Try List. */
export const NameSheet = (props: NameSheetProps): ReactElement => (
  <ModalSheet onClose={props.onClose}>
    <NameForm {...props} />
  </ModalSheet>
);
