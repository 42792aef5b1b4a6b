import type { Draft } from '@penpal/contract';

export interface DeskTables {
  drafts: Draft & {
    memberId: string;
    createdAt: Date;
  };
  notes: {
    memberId: string;
    penPalId: string;
    text: string;
  };
}
