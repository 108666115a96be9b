import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { RootStackParamList } from '@/types/navigation';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, insertTestTopic, insertTestTryList } from '@test/support/testRows';
import { readFixture, setPickedFile } from '@test/support/transferFiles';
import { fillField, pressControl, shareText } from '@test/support/userActions';

/** The name of a button to press, or any other action. */
type Step = string | ((device: TestDevice) => unknown);
type Scenario = [expectedText: string | RegExp, ...steps: Step[]];
type TreeElement = typeof screen.root;

const TITLE = 'Travis picking';
/** The package fixture has this URL too, so its import has a duplicate. */
const SAVED_URL = 'https://example.com/dovetails';
/** A Pressable passes its `onPress` to the host view as `onClick`. */
const PRESS_HANDLER_NAMES = ['onClick', 'onPress', 'onLongPress'];

function createShareStep(text: string): Step {
  return device => shareText(device, text);
}

function createFileStep(fileName: Parameters<typeof readFixture>[0]): Step {
  return device => setPickedFile(device, readFixture(fileName));
}

async function selectSave() {
  await fireEventAsync(await screen.findByRole('button', { name: TITLE }), 'longPress');
}

const SCREEN_SCENARIOS: Record<keyof RootStackParamList, Scenario> = {
  Onboarding: ['Skip'],
  Vault: [TITLE],
  AddSave: ['Save to vault', createShareStep('https://youtu.be/Zr7Kd2VbN4c?t=95')],
  AddLinks: ['Topics for all', createShareStep(`${SAVED_URL} https://example.org/knots`)],
  SaveDetail: ['The basic roll', TITLE],
  EditSave: ['Paste chapters', TITLE, 'Edit'],
  ImageViewer: ['1 of 2', TITLE, 'Bass notes.jpg'],
  Browser: ['example.com', TITLE, 'Open original', 'Reload'],
  History: ['Today', TITLE, 'Open original', 'Close', 'Back', 'History'],
  Search: ['1 result', 'Search', () => fillField('Search', 'roll')],
  Topics: ['1 save', 'Topics'],
  Topic: [TITLE, 'Topics', 'Guitar'],
  TryLists: ['Practice', 'Try Lists'],
  TryList: ['To try', 'Try Lists', 'Practice'],
  AddTryEntries: ['Already in this list', 'Try Lists', 'Practice', 'Add saves'],
  Import: ['Merge', createFileStep('package-v1.zip'), 'Settings', 'Import package or bookmarks'],
  Restore: ['Replace my vault', createFileStep('backup-v1.zip'), 'Settings', 'Restore from backup'],
  Settings: ['Your data', 'Settings'],
  Guide: ['Next', 'Settings', 'Guides and tips'],
  Faq: ['What leaves my phone?', 'Settings', 'FAQ'],
  About: ['Licences', 'Settings', 'About'],
};

const SHEET_SCENARIOS: Record<string, Scenario> = {
  FilterAndSortSheet: ['Oldest', 'Filter and sort'],
  DuplicateSheet: ['Save separately', createShareStep(SAVED_URL)],
  MenuSheet: ['Delete', TITLE, 'More actions'],
  ConfirmationSheet: ['Delete this save?', TITLE, 'More actions', 'Delete'],
  MembershipSheet: ['Organise', TITLE, 'Change Topics and Try Lists'],
  SharePackageSheet: ['Create package', selectSave, 'More actions', 'Share package'],
  FetchPreviewsSheet: ['Fetch previews', selectSave, 'More actions', 'Fetch previews'],
  AddToTopicSheet: ['Add to Topic', selectSave, 'Topic'],
  NewTopicSheet: ['Create Topic', 'Topics', 'New Topic'],
  EntrySheet: ['How did it go?', 'Try Lists', 'Practice', 'Outcome: Planned'],
  ResultNoteSheet: ['Save result', 'Try Lists', 'Practice', 'Add result'],
  BackupSheet: ['Create backup', 'Settings', 'Back up vault'],
  ExportSheet: ['Notes (Markdown)', 'Settings', 'Export all saves'],
  PaywallSheet: [/^Unlock for/, 'Settings', 'Unlock'],
};

async function insertContent(device: TestDevice) {
  const topic = await insertTestTopic(device, 'Guitar');
  const save = await insertTestSave(device, {
    url: SAVED_URL,
    personalTitle: TITLE,
    takeaway: 'Thumb first.',
    note: 'Keep the bass steady. '.repeat(40),
    purpose: 'Learn',
    topicIds: [topic.id],
    moments: [{ label: 'The basic roll' }],
    checklistItems: [{ text: 'Thumb alone' }, { text: 'Add the pinch' }],
    attachments: [{ name: 'Bass notes.jpg' }, { name: 'Hand position.jpg' }],
    relatedLinks: [{ label: 'Tablature' }],
  });
  await insertTestTryList(device, { name: 'Practice' }, [{ saveId: save.id }]);
}

function isTextInput({ type }: TreeElement) {
  return String(type) === 'TextInput';
}

function isPressable({ type, props }: TreeElement) {
  return typeof type === 'string' && PRESS_HANDLER_NAMES.some(name => props[name]);
}

function describeControl({ props }: TreeElement) {
  return {
    role: props.role ?? props.accessibilityRole,
    label: (props['aria-label'] ?? props.accessibilityLabel)?.trim(),
  };
}

test.each(Object.entries({ ...SCREEN_SCENARIOS, ...SHEET_SCENARIOS }))(
  '%s gives each pressable a role and a label, and each text input a label',
  async (name, [expectedText, ...steps]) => {
    const device = await createTestDevice({ hasSeenOnboarding: name !== 'Onboarding' });
    await insertContent(device);
    await renderApp(device);

    for (const step of steps) await (typeof step === 'string' ? pressControl(step) : step(device));
    await screen.findAllByText(expectedText);
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

    const pressables = screen.root.findAll(isPressable).map(describeControl);
    const textInputs = screen.root.findAll(isTextInput).map(describeControl);
    expect(pressables.length).toBeGreaterThan(0);
    expect(pressables.filter(({ role, label }) => !role || !label)).toEqual([]);
    expect(textInputs.filter(({ label }) => !label)).toEqual([]);
  }
);
