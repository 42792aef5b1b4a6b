import type { PushDevice } from '@penpal/contract';

export interface PushTables {
  pushDevices: {
    sessionId: string;
    token: string;
    platform: PushDevice['platform'];
  };
  pushedLetters: {
    letterId: string;
  };
}
