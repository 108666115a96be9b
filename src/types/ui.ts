import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

/** A labelled action, such as the button of a banner or snackbar. */
export interface UiAction {
  label: string;
  onPress: () => void;
}
