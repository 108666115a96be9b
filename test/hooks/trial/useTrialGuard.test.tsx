import { screen, waitFor } from '@testing-library/react-native';

import { PAYWALL_TITLE, pressControls, renderLockedApp } from '@test/support/lockedApp';
import { snapshotVault } from '@test/support/snapshotVault';
import { readFixture, setPickedFile } from '@test/support/transferFiles';
import { fillField, shareText } from '@test/support/userActions';

describe('a locked write opens the paywall and leaves the vault unchanged', () => {
  test.each([
    'Paste link',
    'Favourite',
    'Rye bread > Edit',
    'Rye bread > Add note',
    'Rye bread > Favourite',
    'Rye bread > Feed the starter',
    'Rye bread > More actions > Archive',
    'Rye bread > Change Topics and Try Lists',
    '(long press) > Topic',
    '(long press) > Try List',
    '(long press) > Favourite',
    '(long press) > Archive',
    'Topics > New Topic',
    'Topics > Actions for Baking > Rename',
    'Topics > Actions for Baking > Move down',
    'Try Lists > New Try List',
    'Try Lists > Weekend > Actions for Weekend > Rename',
    'Try Lists > Weekend > Add saves',
    'Try Lists > Weekend > Outcome: Planned',
    'Try Lists > Weekend > Add result',
    'Try Lists > Weekend > Add an overall result',
    'Try Lists > Weekend > Pause',
    'Try Lists > Weekend > Complete',
    'Try Lists > Someday > Resume',
    'Try Lists > Last year > Reopen',
    'Settings > Import package or bookmarks',
  ])('%s', async controlPath => {
    const device = await renderLockedApp();
    const expectedVault = await snapshotVault(device);

    await pressControls(controlPath);

    expect(await screen.findByText('Unlock for $9.99')).toBeOnTheScreen();
    expect(await snapshotVault(device)).toEqual(expectedVault);
  });

  test('a share of several links', async () => {
    const device = await renderLockedApp();
    const expectedVault = await snapshotVault(device);

    await shareText(device, 'https://example.com/dal https://example.com/naan');

    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(await snapshotVault(device)).toEqual(expectedVault);
  });
});

describe('a free action works while locked', () => {
  test.each([
    ['Rye bread', 'Feed the starter'],
    ['Topics > Baking', 'Rye bread'],
    ['Try Lists > Weekend', 'Rye bread'],
    ['Rye bread > Open in YouTube > Back > History', 'Today'],
    ['Rye bread > Open in YouTube > Back > History > Clear > Clear history', 'Nothing opened yet'],
    ['Rye bread > Share package > Create package', 'Your package is ready'],
    ['(long press) > More actions > Export > Notes (Markdown)', 'Your export is ready'],
    ['Settings > Back up vault > Create backup', 'Your backup is ready'],
    ['Settings > Language > Deutsch', 'Deine Daten'],
  ])('%s shows "%s"', async (controlPath, expectedText) => {
    await renderLockedApp();

    await pressControls(controlPath);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Rye bread > Open in YouTube', { save: [{ viewStatus: 'Viewed' }] }],
    ['Rye bread > Viewed', { save: [{ viewStatus: 'Viewed' }] }],
    ['Rye bread > More actions > Delete > Delete', { save: [] }],
    ['(long press) > More actions > Delete > Delete', { save: [] }],
    ['Topics > Actions for Baking > Delete Topic > Delete', { topic: [{ name: 'Guitar' }] }],
    ['Try Lists > Weekend > Actions for Rye bread > Remove from list', { tryEntry: [] }],
    [
      'Try Lists > Weekend > Actions for Weekend > Delete Try List > Delete',
      { tryList: [{ name: 'Someday' }, { name: 'Last year' }] },
    ],
  ])('%s stores %j', async (controlPath, expectedTables) => {
    const device = await renderLockedApp();

    await pressControls(controlPath);

    await waitFor(async () => {
      expect((await snapshotVault(device)).tables).toMatchObject(expectedTables);
    });
  });

  test('a backup is restored', async () => {
    const device = await renderLockedApp();
    setPickedFile(device, readFixture('backup-v1.zip'));

    await pressControls('Settings > Restore from backup');
    await fillField('Type “RESTORE” to confirm', 'RESTORE');
    await pressControls('Replace my vault');

    expect(await screen.findByText('Your vault is restored')).toBeOnTheScreen();
  });
});
