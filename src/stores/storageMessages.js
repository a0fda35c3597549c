import { parseKey } from '../storage/records.js';

// `recovery` says what the app did after it found the record damaged.
const DEVICE_RECORD_DESCRIPTIONS = {
  playerIndex: { subject: 'the list of players', recovery: 'The app has rebuilt the list.' },
  settings: { subject: 'the settings', recovery: 'They are back to how they started.' },
  entitlements: {
    subject: 'the list of purchases',
    recovery: 'A grown-up can restore purchases in Settings.',
  },
  feedbackQueue: {
    subject: 'the feedback messages',
    recovery: 'Any that were waiting were not sent.',
  },
};

const MESSAGE_BUILDERS = {
  damaged: ({ subject, recovery }) => ({
    title: 'Some saved data was damaged',
    message: `The damage was in ${subject}. ${recovery} Everything else is safe.`,
  }),
  unreadable: ({ subject }) => ({
    title: 'Some saved data did not open',
    message: `The app could not read ${subject}, and has not changed that data. Close the app and open it again.`,
  }),
  newerVersion: ({ subject }) => ({
    title: 'Please update Fourleaf Math',
    message: `A newer version saved ${subject}. That data is safe, and will open after you update.`,
  }),
  writeFailed: () => ({
    title: 'That was not saved',
    message: 'This device may be full. Ask a grown-up to free some space, then try again.',
  }),
};

function describeRecord(key, library, profiles) {
  const { playerId, chapterId } = parseKey(key);
  if (!playerId) return DEVICE_RECORD_DESCRIPTIONS[key] ?? { subject: 'the saved data' };

  const name = profiles.find((profile) => profile.id === playerId)?.name ?? 'one player';
  if (!chapterId) {
    return {
      subject: `${name}’s progress`,
      recovery:
        'Stars and answers were recovered. Power-ups, assignments and check-up results were lost.',
    };
  }
  const chapter = library.getChapter(chapterId);
  return {
    subject: `${name}’s answers for ${chapter ? `“${chapter.title}”` : 'one chapter'}`,
    recovery: 'The stars are kept, and a backup can bring the answers back.',
  };
}

/**
 * Returns the `{ title, message }` that tells the user about a problem with a storage key.
 * @param {Array} [profiles] Lets the message name the player whom the key belongs to.
 */
export function getStorageMessage({ key, reason }, library, profiles = []) {
  return MESSAGE_BUILDERS[reason](describeRecord(key, library, profiles));
}
