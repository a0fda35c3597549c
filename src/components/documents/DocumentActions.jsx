import Button from '@/components/common/Button';
import StatusMessage from '@/components/common/StatusMessage';
import WrappingRow from '@/components/common/WrappingRow';
import { useServices } from '@/hooks/useAppContext';
import { useDisplay } from '@/hooks/useDisplay';

/**
 * @param {object} props.documentExport The result of `useDocumentExport`.
 * @param {() => string | Promise<string>} props.getHtml
 */
export default function DocumentActions({ documentExport, getHtml, fileName }) {
  const { printing } = useServices();
  const { isNarrow } = useDisplay();
  const { isRunning, failureMessage, runExport } = documentExport;

  const printDocument = () =>
    runExport(
      async () => printing.printHtml(await getHtml()),
      'Printing did not start. Try again, or share a PDF.',
    );
  const shareDocument = () =>
    runExport(
      async () => printing.sharePdf({ html: await getHtml(), fileName }),
      'The PDF was not made. Check for free space and try again.',
    );

  return (
    <>
      {isRunning && <StatusMessage tone="info" message="Getting it ready…" />}
      {failureMessage && <StatusMessage message={failureMessage} />}
      <WrappingRow>
        <Button
          variant="secondary"
          icon={isNarrow ? null : 'share'}
          label="Share PDF"
          disabled={isRunning}
          onPress={shareDocument}
        />
        <Button
          icon={isNarrow ? null : 'print'}
          label="Print"
          disabled={isRunning}
          onPress={printDocument}
        />
      </WrappingRow>
    </>
  );
}
