import { type ReactElement, useState } from 'react';

import { QueryBody, Screen, ScreenHeader } from '@/components';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import type { Query } from '@/hooks/api/useApiQuery';
import type { ReportTemplate } from '@/hooks/api/useReportTemplates';
import { useGroupReport, useGroupResults, useReportedAssessments } from '@/hooks/api/useReports';
import { useRouteParams } from '@/hooks/useRouteParams';

import { ExportFooter } from '../components/ExportFooter';
import { GroupHero } from '../components/GroupHero';
import { GroupPeople } from '../components/GroupPeople';
import { GroupShareButton } from '../components/GroupShareButton';
import { NoResults } from '../components/NoResults';
import { ReportBlocks } from '../components/blocks/ReportBlocks';
import { createGroupDocument } from '../document/groupDocument';
import { useSharePdf } from '../pdf/useSharePdf';

export function GroupReportScreen(): ReactElement {
  const { groupId, assessmentId: initialId } = useRouteParams<'GroupReport'>();
  const [selectedId, setSelectedId] = useState(initialId);
  const assessmentsQuery = useReportedAssessments(groupId);
  const query = useGroupReport({ groupId, assessmentId: selectedId });
  const resultsQuery = useGroupResults({ groupId, assessmentId: selectedId });
  const assessments = assessmentsQuery.data ?? [];
  const sharePdf = useSharePdf();
  const [template, setTemplate] = useState<ReportTemplate | null>(null);
  const report = getAccessibleData(query);
  const title = `${report?.groupName ?? 'Group'} report`;
  if (!report?.resultCount) {
    // A group without any result has no default report, so `query` fails as not found.
    const shownQuery: Query<unknown> = assessments.length > 0 ? query : assessmentsQuery;
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <QueryBody query={shownQuery}>{() => <NoResults groupId={groupId} />}</QueryBody>
      </Screen>
    );
  }

  const assessmentId = report.assessment.id;
  const document = createGroupDocument(report, (template ?? report).sections);
  const exportPdf = (): void => sharePdf.mutate(document);
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          actions={<GroupShareButton report={report} onSharePdf={exportPdf} />}
        />
      }
      footer={
        <ExportFooter
          template={template}
          onChangeTemplate={setTemplate}
          isExporting={sharePdf.isPending}
          onExport={exportPdf}
        />
      }
    >
      <QueryBody query={query}>
        {() => (
          <>
            <GroupHero
              document={document}
              assessments={assessments}
              assessmentId={assessmentId}
              onChangeAssessment={setSelectedId}
            />
            <ReportBlocks key={assessmentId} blocks={document.blocks} />
            <GroupPeople query={resultsQuery} groupId={groupId} assessmentId={assessmentId} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
