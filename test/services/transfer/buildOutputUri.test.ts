import { buildOutputUri } from '@/services/transfer/buildOutputUri';
import { createTestDevice } from '@test/support/createTestDevice';

test.each([
  ['Dinner ideas', 'Dinner ideas.zip'],
  ['Борщ: 100% "best"?', 'Борщ 100 best.zip'],
  ['../../vault', 'vault.zip'],
  ['line\nbreak', 'line break.zip'],
  ['...', 'Knackmark.zip'],
  ['🍲'.repeat(200), `${'🍲'.repeat(60)}.zip`],
])(
  'buildOutputUri turns %j into a file name in the staging directory',
  async (name, expectedName) => {
    const device = { ...(await createTestDevice()), generateId: () => 'id' };

    expect(buildOutputUri(device, name, 'zip')).toBe(
      `file:///cache/staging/id/${encodeURIComponent(expectedName)}`
    );
  }
);

test('buildOutputUri returns a new URI for a repeated name', async () => {
  const device = await createTestDevice();

  expect(buildOutputUri(device, 'Saves', 'zip')).not.toBe(buildOutputUri(device, 'Saves', 'zip'));
});
