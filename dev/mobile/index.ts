import '@expo/metro-runtime';
import { createPlatformServices } from '@penpal/mobile/src/adapters/platform-services';
import { registerApp } from '@penpal/mobile/src/root';
import { sandboxPurchaseProvider } from './sandbox-purchase-provider';

registerApp({ ...createPlatformServices(), purchaseProvider: sandboxPurchaseProvider });
