import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AUDIO_PROVIDERS } from '@/utils/links/providers/audioProviders';
import { SOCIAL_PROVIDERS } from '@/utils/links/providers/socialProviders';
import { TEXT_PROVIDERS } from '@/utils/links/providers/textProviders';
import { VIDEO_PROVIDERS } from '@/utils/links/providers/videoProviders';

import { PROJECT_DIRECTORY, runExpoCli } from './expoCommands';
import { checkAndroidProject } from './prebuild/checkAndroidProject';
import { checkIosProject } from './prebuild/checkIosProject';
import { runInTemporaryDirectory } from './runInTemporaryDirectory';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules'];

const EXPECTED_QUERY_SCHEMES = [AUDIO_PROVIDERS, SOCIAL_PROVIDERS, TEXT_PROVIDERS, VIDEO_PROVIDERS]
  .flat()
  .flatMap(provider => provider.appScheme ?? []);

runInTemporaryDirectory(copyDirectory => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(copyDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
    'junction'
  );

  runExpoCli(['prebuild', '--no-install'], copyDirectory);

  checkIosProject(copyDirectory, EXPECTED_QUERY_SCHEMES);
  checkAndroidProject(copyDirectory, EXPECTED_QUERY_SCHEMES);
  console.log('The generated iOS and Android projects pass every check');
});
