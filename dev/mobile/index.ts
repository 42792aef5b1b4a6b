import '@expo/metro-runtime';
import { registerApp } from '@penpal/mobile/src/root';
import { sandboxPurchaseProvider } from './sandbox-purchase-provider';

registerApp({ purchaseProvider: sandboxPurchaseProvider });
