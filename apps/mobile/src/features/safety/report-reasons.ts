import type { ReportReason } from '@penpal/contract';

export const reasonLabels: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  scam: 'A scam, or asking for money',
  harassment: 'Harassment, hate or threats',
  sexual: 'Sexual content',
  underage: 'Under 18',
  other: 'Something else',
};
