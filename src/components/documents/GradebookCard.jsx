import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import { library } from '@/content/library';
import { formatIsoDate } from '@/domain/dateFormat';
import { formatGradebookCsv } from '@/domain/documents/gradebook';
import { createFileName } from '@/domain/fileName';
import { useServices } from '@/hooks/useAppContext';

/** @param {object} props.documentExport The result of `useDocumentExport`. */
export default function GradebookCard({ reports, documentExport: { isRunning, runExport } }) {
  const { files, getCurrentDate } = useServices();

  const shareGradebook = () =>
    files.shareTextFile({
      fileName: createFileName(['Gradebook', formatIsoDate(getCurrentDate())], 'csv'),
      mimeType: 'text/csv',
      chunks: [formatGradebookCsv(reports, library)],
    });

  return (
    <Card tone="warm">
      <AppText variant="caption">
        For a gradebook: a spreadsheet with a row for every child on this device.
      </AppText>
      <Button
        variant="secondary"
        isSmall
        icon="table-chart"
        label="Share CSV"
        disabled={isRunning}
        onPress={() =>
          runExport(shareGradebook, 'The CSV was not made. Check for free space and try again.')
        }
      />
    </Card>
  );
}
