import lockfile from '../../package-lock.json';
import { groupBy } from '../../src/domain/collections.js';

const getPackageName = (packagePath) => packagePath.split('node_modules/').at(-1);
const pathsByName = groupBy(Object.keys(lockfile.packages), getPackageName);
const expoPackageNames = [...pathsByName.keys()].filter((name) => name.startsWith('expo-'));

// Autolinking builds one version of a native module, which may not be the one that Metro bundles.
it.each(expoPackageNames)('has a single version of %s', (name) => {
  const versions = pathsByName
    .get(name)
    .map((packagePath) => lockfile.packages[packagePath].version);

  expect([...new Set(versions)]).toHaveLength(1);
});
