import type { ThreadReport } from '@/hooks/api/useThreadReports';
import { formatDay } from '@/utils/dates';

export function describeReportedPair({ mentor, candidate }: ThreadReport): string {
  return `${candidate.fullName} and ${mentor.fullName}`;
}

export function describeReporter({ reporterId, mentor, createdAt }: ThreadReport): string {
  return `Reported by the ${reporterId === mentor.id ? 'mentor' : 'candidate'} on ${formatDay(createdAt)}`;
}
