import type { AppleIdentity } from './apple-identity';
import type { Mailer } from './mailer';
import type { ModerationEngine } from './moderation-engine';
import type { PushSender } from './push-sender';
import type { StoreVerifier } from './store-verifier';
import type { TopicEngine } from './topic-engine';

/** Outside services, handed in by the entry point. A missing optional one turns its feature off. */
export interface Services {
  mailer: Mailer;
  moderationEngine: ModerationEngine;
  topicEngine?: TopicEngine;
  pushSender?: PushSender;
  appleIdentity?: AppleIdentity;
  storeVerifier?: StoreVerifier;
}
