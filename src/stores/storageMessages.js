import { parseKey } from '../storage/records.js';

const RECORD_DESCRIPTIONS = {
  playerIndex: 'the list of players',
  settings: 'the settings',
  entitlements: 'the list of purchases',
  feedbackQueue: 'the feedback messages',
};

const MESSAGE_BUILDERS = {
  damaged: (subject) => ({
    title: 'Some saved data was damaged',
    message: `The damage was in ${subject}. The app recovered what it could and kept everything else.`,
  }),
  unreadable: (subject) => ({
    title: 'Some saved data did not open',
    message: `The app could not read ${subject}, and has not changed that data. Close the app and open it again.`,
  }),
  newerVersion: (subject) => ({
    title: 'Please update Fourleaf Math',
    message: `A newer version saved ${subject}. That data is safe, and will open after you update.`,
  }),
  writeFailed: () => ({
    title: 'That was not saved',
    message: 'This device may be full. Ask a grown-up to free some space, then try again.',
  }),
};

function describeRecord(key, library) {
  const { playerId, chapterId } = parseKey(key);
  const chapter = library.getChapter(chapterId);
  if (chapter) return `one player’s answers for “${chapter.title}”`;
  if (playerId) return 'one player’s progress';
  return RECORD_DESCRIPTIONS[key] ?? 'the saved data';
}

/** Returns the `{ title, message }` that tells the user about a problem with a storage key. */
export function getStorageMessage({ key, reason }, library) {
  return MESSAGE_BUILDERS[reason](describeRecord(key, library));
}
