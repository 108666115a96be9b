import { type ReactElement, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/App';

import type { DevelopmentEnvironment } from './createDevelopmentEnvironment';
import { DeveloperMenu } from './menu/DeveloperMenu';

const PHONE_WIDTH = 390;
const MIN_FRAMED_WIDTH = 520;
const MIN_SIDE_BY_SIDE_WIDTH = 800;

interface DevelopmentRootProps {
  environmentPromise: Promise<DevelopmentEnvironment>;
}

/** In a wide window the menu stands beside a phone-sized app; otherwise it replaces the app. */
export const DevelopmentRoot = ({ environmentPromise }: DevelopmentRootProps): ReactElement => {
  const environment = use(environmentPromise);
  const { launchCount, isMenuOpen } = useStore(environment.store);
  const { width } = useWindowDimensions();
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH;
  const appStyle = width >= MIN_FRAMED_WIDTH ? styles.phoneFrame : styles.fullScreen;

  return (
    <View style={styles.window}>
      <View style={isMenuOpen && !isSideBySide ? styles.hidden : appStyle}>
        <App key={launchCount} adapters={environment.adapters} />
      </View>
      {(isSideBySide || isMenuOpen) && (
        <View style={isSideBySide ? styles.sidePanel : styles.fullScreen}>
          <DeveloperMenu environment={environment} isClosable={!isSideBySide} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    backgroundColor: '#D5DBE7',
  },
  phoneFrame: {
    width: PHONE_WIDTH,
    height: '96%',
    maxHeight: 844,
    borderRadius: 28,
    overflow: 'hidden',
  },
  fullScreen: { flex: 1, alignSelf: 'stretch' },
  sidePanel: { width: 340, maxHeight: '100%' },
  hidden: { display: 'none' },
});
