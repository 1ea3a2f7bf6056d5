import type { ApiClient } from '@/api/client';
import { NetworkError } from '@/api/errors';
import { type Mutation, useApiMutation } from '@/hooks/api/useApiMutation';
import { useBranding } from '@/hooks/useBranding';
import { useServices } from '@/hooks/useRuntime';

import { renderReportHtml } from './renderReportHtml';
import type { ReportDocument } from '../document/types';

export function useSharePdf(): Mutation<ReportDocument> {
  const branding = useBranding();
  const { sharing, clock } = useServices();
  return useApiMutation(
    async (api, document) => {
      const logoDataUri = branding.logoUrl && (await fetchLogoDataUri(api));
      await sharing.sharePdf({
        baseName: `${document.subjectName} ${document.assessmentTitle}`,
        html: renderReportHtml(document, {
          branding,
          logoDataUri,
          printedAt: clock.getCurrentTime(),
        }),
      });
    },
    { isReadOnly: true },
  );
}

/** Resolves to null offline, so that a cached report can still be shared. */
async function fetchLogoDataUri(api: ApiClient): Promise<string | null> {
  try {
    return (await api.get('/report-logo')).dataUri;
  } catch (error) {
    if (error instanceof NetworkError) {
      return null;
    }
    throw error;
  }
}
