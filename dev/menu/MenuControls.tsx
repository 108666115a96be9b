import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';

import { LIGHT_THEME } from '@/constants/theme';
import type { UiAction } from '@/types/ui';

// The menu is outside <App>, so it has no theme variables and uses plain styles.

export const MenuGroup = ({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement => (
  <View style={styles.group}>
    <Text style={styles.groupTitle}>{title}</Text>
    <View style={styles.groupItems}>{children}</View>
  </View>
);

export const MenuButton = ({
  label,
  isSelected,
  onPress,
}: UiAction & { isSelected?: boolean }): ReactElement => (
  <Pressable
    role="button"
    aria-selected={isSelected}
    onPress={onPress}
    style={[styles.control, isSelected && styles.selectedControl]}
  >
    <Text style={[styles.text, isSelected && styles.selectedText]}>{label}</Text>
  </Pressable>
);

export const MenuInput = (props: TextInputProps): ReactElement => (
  <TextInput
    multiline
    autoCapitalize="none"
    style={[styles.control, styles.text, styles.input]}
    {...props}
  />
);

const { colors } = LIGHT_THEME;

const styles = StyleSheet.create({
  group: { gap: 8 },
  groupTitle: { color: colors.text, fontFamily: 'Inter_600SemiBold', fontSize: 13 },
  groupItems: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  control: { backgroundColor: colors.surface, borderRadius: 10, padding: 12 },
  selectedControl: { backgroundColor: colors.primary },
  text: { color: colors.text, fontFamily: 'Inter_500Medium', fontSize: 13 },
  selectedText: { color: colors.onPrimary },
  input: { width: '100%', minHeight: 64 },
});
