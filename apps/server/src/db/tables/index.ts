import type { AccountTables } from './accounts';
import type { DeskTables } from './desk';
import type { LetterTables } from './letters';
import type { MemberTables } from './members';
import type { PremiumTables } from './premium';
import type { PushTables } from './push';
import type { SafetyTables } from './safety';
import type { SquareTables } from './square';

/** Names are camelCase here and snake_case in PostgreSQL and in raw `sql` fragments. */
export interface Tables
  extends
    AccountTables,
    DeskTables,
    LetterTables,
    MemberTables,
    PremiumTables,
    PushTables,
    SafetyTables,
    SquareTables {}
