import type { Me } from '@penpal/contract';
import { createContext } from 'react';

/** How far the person has come through sign-up. Each stage has its own screens. */
export type Stage = 'signed-out' | 'age-gate' | 'profile-setup' | 'member';

export const homeHrefsByStage: Record<Stage, string> = {
  'signed-out': '/welcome',
  'age-gate': '/age',
  'profile-setup': '/setup',
  member: '/picks',
};

export const StageContext = createContext<Stage>('signed-out');

export function getStage(me: Me | undefined): Stage {
  if (!me) return 'signed-out';
  if (!me.birthDate) return 'age-gate';
  return me.member ? 'member' : 'profile-setup';
}
