import { isSameName, MAX_NAME_LENGTH, normalizeName } from './players.js';

/** Returns `name` if it is free, or else "Sam 2", "Sam 3", …, shortened to the length limit. */
export function getUniqueName(name, usedNames) {
  const isUsed = (candidate) => usedNames.some((usedName) => isSameName(usedName, candidate));
  let uniqueName = name;
  for (let number = 2; isUsed(uniqueName); number += 1) {
    const suffix = ` ${number}`;
    uniqueName = normalizeName(
      [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix,
    );
  }
  return uniqueName;
}
