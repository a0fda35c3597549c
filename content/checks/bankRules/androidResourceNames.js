import { createBankRule, findDuplicates } from '../rule.js';

// The Android build lowercases an asset's path and removes every character outside a-z, 0-9 and _.
function getResourceName({ id }) {
  return id.toLowerCase().replace(/\W/g, '');
}

export default createBankRule('android-resource-names', ({ pictures }) =>
  findDuplicates(pictures.map(getResourceName)).map(
    (name) => `several pictures have the Android resource name "${name}"`,
  ),
);
