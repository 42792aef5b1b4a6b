import type { RestrictionKind } from '@penpal/contract';
import type { Generated } from 'kysely';

export interface SafetyTables {
  blocks: {
    blockerId: string;
    blockedId: string;
    createdAt: Date;
  };
  restrictions: {
    id: Generated<string>;
    memberId: string;
    kind: RestrictionKind;
    createdAt: Date;
    liftedAt: Date | null;
  };
}
