import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner, Column, Divider, EmptyState, Screen, ScreenHeader, Text } from '@/components';
import { describeReportedPair, describeReporter } from '@/components/mentoring/reportText';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import { useReportedMessages, useThreadReport } from '@/hooks/api/useThreadReports';
import { useRouteParams } from '@/hooks/useRouteParams';
import { spacing } from '@/theme/tokens';
import { formatTime } from '@/utils/dates';

import { MessageBubble } from '../components/MessageBubble';
import { MessageList } from '../components/MessageList';
import { ReportReviewActions } from '../components/ReportReviewActions';

export function ThreadReportScreen(): ReactElement {
  const { reportId } = useRouteParams<'ThreadReport'>();
  const report = getAccessibleData(useThreadReport(reportId));
  const messagesQuery = useReportedMessages(reportId);
  return (
    <Screen
      header={<ScreenHeader title="Reported conversation" />}
      footer={report && <ReportReviewActions report={report} />}
    >
      {report && (
        <>
          <ScrollView style={styles.summary} contentContainerStyle={styles.summaryContent}>
            <Column>
              <Text variant="title">{describeReportedPair(report)}</Text>
              <Text variant="caption" color="muted">
                {describeReporter(report)}
              </Text>
            </Column>
            <Banner
              tone="warning"
              icon="flag-outline"
              message={report.reason || 'No reason was given.'}
            />
          </ScrollView>
          <Divider />
        </>
      )}
      <MessageList
        query={messagesQuery}
        renderMessage={({ body, senderId, sentAt }) => {
          const isFromMentor = senderId === report?.mentor.id;
          const sender = report ? `${isFromMentor ? 'Mentor' : 'Candidate'} · ` : '';
          return (
            <MessageBubble body={body} isOwn={isFromMentor} caption={sender + formatTime(sentAt)} />
          );
        }}
        empty={
          <EmptyState
            icon="message-off-outline"
            tone="muted"
            title="No messages"
            message="These two never wrote to each other here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  summaryContent: { gap: spacing.md, padding: spacing.lg },
});
