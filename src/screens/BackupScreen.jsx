import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import BackupProgress from '@/components/backup/BackupProgress';
import ExportSection from '@/components/backup/ExportSection';
import ImportOutcome from '@/components/backup/ImportOutcome';
import ImportPreview from '@/components/backup/ImportPreview';
import ImportSection from '@/components/backup/ImportSection';
import Screen from '@/components/common/Screen';
import { useBackupStore } from '@/hooks/useAppContext';

/** With `route.params.isRestoreOnly`, as from Add player, it offers no export. */
export default function BackupScreen({ navigation, route }) {
  const { task, preview, outcome, clearImport } = useBackupStore((state) => state);
  const isRestoreOnly = route.params?.isRestoreOnly ?? false;
  // Held here, because the progress screen unmounts the export section.
  const [exportedPlayerId, setExportedPlayerId] = useState(null);

  // A quiz or a deletion during an import would write the same keys.
  usePreventRemove(task !== null, () => {});
  useEffect(() => clearImport, [clearImport]);

  if (task) return <BackupProgress {...task} />;
  if (preview) return <ImportPreview {...preview} />;
  if (outcome) {
    const shouldOpenPicker = isRestoreOnly && outcome.isFinished;
    return (
      <ImportOutcome
        {...outcome}
        onDone={shouldOpenPicker ? () => navigation.popToTop() : clearImport}
      />
    );
  }
  return (
    <Screen
      title={isRestoreOnly ? 'Restore a backup' : 'Backup and restore'}
      onBack={navigation.goBack}
    >
      {!isRestoreOnly && (
        <ExportSection playerId={exportedPlayerId} onSelect={setExportedPlayerId} />
      )}
      <ImportSection />
    </Screen>
  );
}
