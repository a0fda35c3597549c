import { useMemo, useState } from 'react';
import AppText from '@/components/common/AppText';
import RadioGroup from '@/components/common/RadioGroup';
import Screen from '@/components/common/Screen';
import Section from '@/components/common/Section';
import DocumentActions from '@/components/documents/DocumentActions';
import GradebookCard from '@/components/documents/GradebookCard';
import ReportPreview from '@/components/documents/ReportPreview';
import { library } from '@/content/library';
import { formatIsoDate } from '@/domain/dateFormat';
import { createReport, REPORT_PAGE_COUNT } from '@/domain/documents/report';
import { renderReportHtml } from '@/domain/documents/reportHtml';
import { createFileName } from '@/domain/fileName';
import { useEntitlements, usePlayerStore, useServices } from '@/hooks/useAppContext';
import { useDocumentExport } from '@/hooks/useDocumentExport';

const SCOPE_OPTIONS = [
  { value: 'player', label: 'This child' },
  { value: 'class', label: 'Whole class' },
];

/** Route params: `{ playerId }`. Without it, the report covers the whole class. */
export default function ReportScreen({ navigation, route }) {
  const { getCurrentDate } = useServices();
  const entitlements = useEntitlements();
  const players = usePlayerStore((state) => state.players);
  const documentExport = useDocumentExport();
  const classReports = useMemo(
    () => players.map((player) => createReport(player, { library, entitlements })),
    [players, entitlements],
  );
  const playerReport = classReports.find(({ player }) => player.id === route.params?.playerId);
  const [scope, setScope] = useState(playerReport ? 'player' : 'class');
  const reports = scope === 'player' ? [playerReport] : classReports;
  const subject = scope === 'player' ? playerReport.player.name : 'Class';
  const footer = (
    <DocumentActions
      documentExport={documentExport}
      fileName={createFileName(['Report', subject, formatIsoDate(getCurrentDate())], 'pdf')}
      getHtml={() => renderReportHtml(reports, getCurrentDate())}
    />
  );

  return (
    <Screen title="Progress report" onBack={navigation.goBack} footer={footer}>
      <AppText variant="caption">
        For a conference: mastery by theme and standard, strengths, needs and activities to try.
      </AppText>
      {playerReport && players.length > 1 && (
        <RadioGroup
          label="Who to include"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      <GradebookCard reports={classReports} documentExport={documentExport} />
      <Section key={scope} title={`In the report: ${reports.length * REPORT_PAGE_COUNT} pages`}>
        {reports.map((report) => (
          <ReportPreview
            key={report.player.id}
            report={report}
            isInitiallyExpanded={reports.length === 1}
          />
        ))}
      </Section>
    </Screen>
  );
}
