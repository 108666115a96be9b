import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppState } from '@/hooks/app/useAppState';
import { BrowserScreen } from '@/screens/browser/BrowserScreen';
import { AddLinksScreen } from '@/screens/capture/AddLinksScreen';
import { AddSaveScreen } from '@/screens/capture/AddSaveScreen';
import { EditSaveScreen } from '@/screens/editSave/EditSaveScreen';
import { FaqScreen } from '@/screens/guides/FaqScreen';
import { GuideScreen } from '@/screens/guides/GuideScreen';
import { OnboardingScreen } from '@/screens/guides/OnboardingScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { ImageViewerScreen } from '@/screens/imageViewer/ImageViewerScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { RestoreScreen } from '@/screens/restore/RestoreScreen';
import { SaveDetailScreen } from '@/screens/saveDetail/SaveDetailScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TopicScreen } from '@/screens/topics/TopicScreen';
import { TopicsScreen } from '@/screens/topics/TopicsScreen';
import { AddTryEntriesScreen } from '@/screens/tryList/AddTryEntriesScreen';
import { TryListScreen } from '@/screens/tryList/TryListScreen';
import { TryListsScreen } from '@/screens/tryLists/TryListsScreen';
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
  // By default iOS 26 goes back on a swipe from anywhere, which competes with paging and dragging.
  fullScreenGestureEnabled: false,
};

const HEADERLESS_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

// Forms are cards, not native modals: on iOS a native modal would cover the app's sheets.
const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};

// iOS does not apply Reduce Motion to a custom transition.
const REDUCED_MOTION_FORM_OPTIONS: NativeStackNavigationOptions = {
  ...FORM_OPTIONS,
  animation: 'fade',
};

export const RootStack = (): ReactElement => {
  const hasSeenOnboarding = useAppState(state => state.hasSeenOnboarding);
  const formOptions = useReducedMotion() ? REDUCED_MOTION_FORM_OPTIONS : FORM_OPTIONS;

  return (
    <Stack.Navigator
      initialRouteName={hasSeenOnboarding ? 'Vault' : 'Onboarding'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Group screenOptions={HEADERLESS_OPTIONS}>
        <Stack.Screen name="Vault" component={VaultScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
      </Stack.Group>
      <Stack.Screen name="SaveDetail" component={SaveDetailScreen} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Topics" component={TopicsScreen} />
      <Stack.Screen name="Topic" component={TopicScreen} />
      <Stack.Screen name="TryLists" component={TryListsScreen} />
      <Stack.Screen name="TryList" component={TryListScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Faq" component={FaqScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={formOptions}>
        <Stack.Screen name="AddSave" component={AddSaveScreen} />
        <Stack.Screen name="AddLinks" component={AddLinksScreen} />
        <Stack.Screen name="EditSave" component={EditSaveScreen} />
        <Stack.Screen name="AddTryEntries" component={AddTryEntriesScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};
