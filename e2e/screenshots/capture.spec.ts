import { test } from '../support/appFixture';

test('add save', async ({ app }) => {
  await app.shareText('https://youtu.be/Zr7Kd2VbN4c?t=95');
  await app.pressControl(app.t('saves.purpose.Learn'));
  await app.pressControl('Guitar');
  await app.takeScreenshot('capture-preview');
  await app.pressControl(app.t('common.close'));
  await app.takeScreenshot('capture-discard');
  await app.pressControl(app.t('common.keepEditing'));
  await app.pressControl(app.t('topics.new'));
  await app.takeScreenshot('capture-new-topic');
});

test('add save without a preview', async ({ app }) => {
  await app.shareText('Remember to buy strings');
  await app.takeScreenshot('capture-no-link');
  await app.fillField(app.t('saves.link'), 'example.com/guides/hand-cut-dovetails');
  await app.takeScreenshot('capture-no-preview');
});

test('duplicate', async ({ app }) => {
  await app.shareText('https://www.youtube.com/watch?v=q3Xw9LmT0aE&t=440');
  await app.getControl(app.t('capture.addToExisting')).waitFor();
  await app.takeScreenshot('capture-duplicate');
  await app.pressControl(app.t('capture.addToExisting'));
  await app.takeScreenshot('capture-add-to-existing');
});

test('several links', async ({ app }) => {
  await app.shareText(
    [
      'https://www.tiktok.com/@brothnotes/video/7412345678901234599',
      'https://youtu.be/Zr7Kd2VbN4c?t=185',
      'https://example.org/knife-skills',
      'https://www.instagram.com/reel/C9xTm4PoLqA/',
    ].join('\n')
  );
  await app.pressControl(app.t('saves.purpose.Try'));
  await app.takeScreenshot('capture-several-links');
});
