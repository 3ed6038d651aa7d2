/** Checks the release build without a platform SDK. Arguments are passed to `expo export`. */
import { getErrorMessage } from '@/domain/errors';

import { checkBundles } from './checkBundles';
import { checkNativeConfig } from './checkNativeConfig';

async function checkPhoneBuild(): Promise<void> {
  await checkNativeConfig();
  console.log('Permissions, file types and storage size are as expected.');
  console.log('Exporting the Android and iOS bundles...');
  checkBundles(process.argv.slice(2));
  console.log('The bundles contain no development code.');
}

checkPhoneBuild().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
