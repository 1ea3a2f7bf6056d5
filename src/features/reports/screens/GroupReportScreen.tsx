import { type ReactElement, useState } from 'react';

import { QueryBody, Screen, ScreenHeader } from '@/components';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import type { ReportTemplate } from '@/hooks/api/useReportTemplates';
import { useGroupReport, useReportedAssessments } from '@/hooks/api/useReports';
import { useRouteParams } from '@/hooks/useRouteParams';

import type { AssessmentChoice } from '../components/AssessmentFilter';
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
  const query = useReportedAssessments(groupId);
  const assessments = query.data ?? [];
  const assessmentId = selectedId ?? assessments[0]?.id;
  return assessmentId ? (
    <AssessmentReport
      groupId={groupId}
      assessments={assessments}
      assessmentId={assessmentId}
      onChangeAssessment={setSelectedId}
    />
  ) : (
    <Screen header={<ScreenHeader title="Group report" />}>
      <QueryBody query={query}>{() => <NoResults groupId={groupId} />}</QueryBody>
    </Screen>
  );
}

function AssessmentReport({
  groupId,
  ...choice
}: AssessmentChoice & { groupId: string }): ReactElement {
  const ids = { groupId, assessmentId: choice.assessmentId };
  const query = useGroupReport(ids);
  const sharePdf = useSharePdf();
  const [template, setTemplate] = useState<ReportTemplate | null>(null);
  const report = getAccessibleData(query);
  const title = `${report?.groupName ?? 'Group'} report`;
  if (!report?.resultCount) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <QueryBody query={query}>{() => <NoResults groupId={groupId} />}</QueryBody>
      </Screen>
    );
  }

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
            <GroupHero document={document} {...choice} />
            <ReportBlocks key={ids.assessmentId} blocks={document.blocks} />
            <GroupPeople {...ids} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
