import { formatCount } from '../domain/numberFormat.js';
import { MAX_BACKUP_MEGABYTES } from '../storage/backupFormat.js';

const REJECTED_FILE_MESSAGES = {
  truncated: {
    title: 'This backup is cut short or damaged',
    message: 'It may not have finished copying. Copy it again, or export a new one.',
  },
  foreign: {
    title: 'This is not a Fourleaf Math backup',
    message: 'Choose a file that was exported from Backup and restore.',
  },
  newerVersion: {
    title: 'This backup is from a newer version',
    message: 'Update Fourleaf Math on this device, then try again.',
  },
  tooLarge: {
    title: `This file is over ${MAX_BACKUP_MEGABYTES} MB`,
    message: 'A backup is never that large. Choose the file as it was exported.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'Something in it is missing or was changed. Export a new one.',
  },
};

const UNREADABLE_FILE_MESSAGE = {
  title: 'This file did not open',
  message: 'It may not be a backup. If it is, save it on this device and choose it again.',
};

/** @param {Error} error A BackupError, or any error from the file picker. */
export function getRejectedFileMessage(error) {
  const { title, message } = REJECTED_FILE_MESSAGES[error.reason] ?? UNREADABLE_FILE_MESSAGE;
  return { title, message: `${message} Nothing was changed.` };
}

/** @param {Error} error A BackupError, or any error from the file service. */
export function getExportFailureMessage(error) {
  const message =
    error.reason === 'tooLarge'
      ? `It would be over ${MAX_BACKUP_MEGABYTES} MB. Export one player at a time.`
      : 'This device may be full. Free some space, then try again.';
  return { title: 'The backup was not made', message };
}

/** Says what an import had done when the step at `failedIndex` failed. */
export function describeStoppedImport(steps, failedIndex) {
  const { action, name, localProfile } = steps[failedIndex];
  const failedStepText =
    action === 'add'
      ? `${name} was not added.`
      : `${localProfile.name} may have only some of the new answers.`;
  return `Imported ${failedIndex} of ${formatCount(steps.length, 'player')}. ${failedStepText} Nothing on this device was lost. Import the same file again to finish.`;
}

export function describeFinishedImport(steps) {
  const addedCount = steps.filter((step) => step.action === 'add').length;
  const mergedCount = steps.filter((step) => step.action === 'merge').length;
  const skippedCount = steps.length - addedCount - mergedCount;
  return [
    addedCount > 0 && `${formatCount(addedCount, 'player')} added.`,
    mergedCount > 0 && `${formatCount(mergedCount, 'player')} up to date.`,
    skippedCount > 0 && `${formatCount(skippedCount, 'player')} left out.`,
  ]
    .filter(Boolean)
    .join(' ');
}
