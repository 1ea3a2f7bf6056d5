import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { BrandHeader, Button, Column, IconButton, QueryBody, Screen, TitleBar } from '@/components';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import type { ReportTemplate } from '@/hooks/api/useReportTemplates';
import { useResult } from '@/hooks/api/useReports';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { spacing } from '@/theme/tokens';

import { ExportFooter } from '../components/ExportFooter';
import { ReportHeadline } from '../components/ReportHeadline';
import { ReportBlocks } from '../components/blocks/ReportBlocks';
import { createIndividualDocument } from '../document/individualDocument';
import type { ReportDocument } from '../document/types';
import { useSharePdf } from '../pdf/useSharePdf';

export function IndividualReportScreen(): ReactElement {
  const { attemptId } = useRouteParams<'IndividualReport'>();
  const { role } = useIdentity();
  const openTab = useOpenTab();
  const query = useResult(attemptId);
  const sharePdf = useSharePdf();
  const [template, setTemplate] = useState<ReportTemplate | null>(null);
  const result = getAccessibleData(query);
  const document =
    result && createIndividualDocument(result, (template ?? result).sections, role === 'candidate');

  const shareButton = document && (
    <IconButton
      icon="share-variant-outline"
      label="Share as PDF"
      color="onPrimary"
      isDisabled={sharePdf.isPending}
      onPress={() => sharePdf.mutate(document)}
    />
  );
  const footer =
    document &&
    (role === 'candidate' ? (
      <Button
        label="Talk it over with a mentor"
        icon="account-heart-outline"
        onPress={() => openTab('Mentors')}
      />
    ) : (
      <ExportFooter
        template={template}
        onChangeTemplate={setTemplate}
        isExporting={sharePdf.isPending}
        onExport={() => sharePdf.mutate(document)}
      />
    ));

  return (
    <Screen
      footer={footer}
      header={
        <BrandHeader>
          <Column gap="xs" style={{ marginTop: -spacing.sm, marginBottom: spacing.xs }}>
            <TitleBar
              title={document?.assessmentTitle ?? 'Result'}
              color="onPrimary"
              actions={shareButton}
            />
            {document && <ReportHeadline document={document} />}
          </Column>
        </BrandHeader>
      }
    >
      <QueryBody query={query}>
        {loadedResult => document && <ResultBlocks result={loadedResult} document={document} />}
      </QueryBody>
    </Screen>
  );
}

function ResultBlocks({
  result,
  document,
}: {
  result: Schemas['AttemptResult'];
  document: ReportDocument;
}): ReactElement {
  const { attemptId, candidateId } = result;
  const { role } = useIdentity();
  const navigation = useStackNavigation();

  function planAdvice(scaleKey: string): void {
    navigation.navigate('PlanStepForm', {
      candidateId,
      source: { kind: 'recommendation', attemptId, scaleKey },
    });
  }

  return (
    <ReportBlocks
      blocks={document.blocks}
      onOpenCareer={occupationId =>
        navigation.navigate('Career', { candidateId, occupationId, attemptId })
      }
      onOpenAllCareers={() => navigation.navigate('CareerMatches', { candidateId, attemptId })}
      onPlanAdvice={role === 'candidate' || role === 'mentor' ? planAdvice : undefined}
    />
  );
}
