import { isNameUsed, MAX_NAME_LENGTH, normalizeName } from './players.js';

/** Returns `name` if it is free, or else "Sam 2", "Sam 3", …, shortened to the length limit. */
export function getUniqueName(name, usedNames) {
  let uniqueName = name;
  for (let number = 2; isNameUsed(uniqueName, usedNames); number += 1) {
    const suffix = ` ${number}`;
    uniqueName = normalizeName(
      [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix,
    );
  }
  return uniqueName;
}
