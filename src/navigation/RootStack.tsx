import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AddLinksScreen } from '@/screens/capture/AddLinksScreen';
import { AddSaveScreen } from '@/screens/capture/AddSaveScreen';
import { EditSaveScreen } from '@/screens/editSave/EditSaveScreen';
import { SaveDetailScreen } from '@/screens/saveDetail/SaveDetailScreen';
import { VaultScreen } from '@/screens/vault/VaultScreen';
import type { RootStackParamList } from '@/types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Each screen sets its title and buttons with ScreenHeader.
const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerBackVisible: false,
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: 'Inter_600SemiBold', fontSize: 17 },
};

const HEADERLESS_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

// Forms are cards, not native modals: on iOS a native modal would cover the app's sheets.
const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};

export const RootStack = (): ReactElement => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Vault" component={VaultScreen} options={HEADERLESS_OPTIONS} />
    <Stack.Screen name="SaveDetail" component={SaveDetailScreen} />
    <Stack.Group screenOptions={FORM_OPTIONS}>
      <Stack.Screen name="AddSave" component={AddSaveScreen} />
      <Stack.Screen name="AddLinks" component={AddLinksScreen} />
      <Stack.Screen name="EditSave" component={EditSaveScreen} />
    </Stack.Group>
  </Stack.Navigator>
);
