import type { AccountTables } from './accounts';
import type { LetterTables } from './letters';
import type { MemberTables } from './members';
import type { SafetyTables } from './safety';

/** Names are camelCase here and snake_case in PostgreSQL and in raw `sql` fragments. */
export interface Tables extends AccountTables, LetterTables, MemberTables, SafetyTables {}
