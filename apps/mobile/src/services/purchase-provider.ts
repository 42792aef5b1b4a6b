export type PurchaseProvider = object;
