import type { Input } from '@penpal/contract';
import type { ComponentType } from 'react';

export interface AppleSignIn {
  /** The system's own button, which Apple's guidelines ask for. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Opens Apple's sheet. Resolves to null if the person cancels it. */
  requestCredential(nonce: string): Promise<Input<'signInWithApple'> | null>;
}
