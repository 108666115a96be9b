import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { DevelopmentEnvironment } from '@dev/createDevelopmentEnvironment';
import type { StoreBehavior } from '@dev/fakes/createFakeBilling';
import { UNSAVED_SAMPLE_LINKS } from '@dev/sample/unsavedLinks';

import { MenuButton, MenuGroup, MenuInput } from './MenuControls';

const CLOCK_OFFSETS_DAYS = [0, 1, 7, 15];
const STORE_BEHAVIORS: StoreBehavior[] = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'unreachable',
];
const UNSAVED_URLS = UNSAVED_SAMPLE_LINKS.map(link => link.url);
const CONTENT_STYLE = { gap: 20, paddingHorizontal: 16, paddingVertical: 64 };

interface DeveloperMenuProps {
  environment: DevelopmentEnvironment;
  isClosable: boolean;
}

export const DeveloperMenu = ({ environment, isClosable }: DeveloperMenuProps): ReactElement => {
  const { store, adapters } = environment;
  const { isOffline, clockOffsetDays, storeBehavior } = useStore(store);
  const [sharedText, setSharedText] = useState(UNSAVED_URLS[0] ?? '');

  const closeMenu = (): void => store.setState({ isMenuOpen: false });
  const shareText = (text: string): void => {
    closeMenu();
    environment.sendShare(text);
  };

  return (
    <ScrollView contentContainerStyle={CONTENT_STYLE} keyboardShouldPersistTaps="handled">
      <MenuGroup title="Developer menu">
        {isClosable && <MenuButton label="Back to the app" isSelected onPress={closeMenu} />}
        <MenuButton label="Restart app" onPress={environment.restartApp} />
        <MenuButton label="Fresh install" onPress={() => void environment.resetToFreshInstall()} />
        <MenuButton label="Load sample" onPress={() => void environment.loadSample()} />
      </MenuGroup>
      <MenuGroup title="Simulate a share">
        <MenuInput aria-label="Shared text" value={sharedText} onChangeText={setSharedText} />
        <MenuButton label="Share this text" onPress={() => shareText(sharedText)} />
        <MenuButton
          label="Share several links"
          onPress={() => shareText(UNSAVED_URLS.join('\n'))}
        />
      </MenuGroup>
      <MenuGroup title="Network">
        <MenuButton
          label="Airplane mode"
          isSelected={isOffline}
          onPress={() => store.setState({ isOffline: !isOffline })}
        />
      </MenuGroup>
      <MenuGroup title="Clock, in days from now">
        {CLOCK_OFFSETS_DAYS.map(days => (
          <MenuButton
            key={days}
            label={`+${days}`}
            isSelected={days === clockOffsetDays}
            onPress={() => store.setState({ clockOffsetDays: days })}
          />
        ))}
      </MenuGroup>
      <MenuGroup title="Billing result">
        {STORE_BEHAVIORS.map(behavior => (
          <MenuButton
            key={behavior}
            label={behavior}
            isSelected={behavior === storeBehavior}
            onPress={() => store.setState({ storeBehavior: behavior })}
          />
        ))}
      </MenuGroup>
      <MenuGroup title="Store account">
        <MenuButton
          label="Approve purchase"
          onPress={() => void adapters.billing.setOwnsUnlock(true)}
        />
        <MenuButton
          label="Refund purchase"
          onPress={() => void adapters.billing.setOwnsUnlock(false)}
        />
      </MenuGroup>
    </ScrollView>
  );
};
