import { readFileSync } from 'node:fs';

/** Ava has not played, José 🦊 has 21 answers, and Sam has 18. All are from January 4 to 7, 2027. */
export const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

/** Returns the fixture's text after `mutateBackup` has changed its parsed value. */
export function editBackup(mutateBackup) {
  const backup = JSON.parse(BACKUP_TEXT);
  mutateBackup(backup);
  return JSON.stringify(backup);
}
