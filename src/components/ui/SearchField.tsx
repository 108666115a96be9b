import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (query: string) => void;
}

export const SearchField = (props: SearchFieldProps): ReactElement => (
  <TextField
    icon="search-outline"
    placeholder={props.label}
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    onClear={() => props.onChangeText('')}
    {...props}
  />
);
