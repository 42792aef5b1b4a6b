import { isRefusal } from '@penpal/contract';

interface IdempotentCreation<Result> {
  /** Whether this very call has been stored already. */
  isRetry: () => Promise<boolean>;
  createNew: () => Promise<Result>;
  readStored: () => Promise<Result>;
}

/** Gives every copy of a call the same result, whether it is a later retry or runs concurrently. */
export async function createOnce<Result>({
  isRetry,
  createNew,
  readStored,
}: IdempotentCreation<Result>): Promise<Result> {
  if (await isRetry()) return readStored();
  try {
    return await createNew();
  } catch (error) {
    // A concurrent copy may have been stored first, and so have caused this refusal.
    if (isRefusal(error) && (await isRetry())) return readStored();
    throw error;
  }
}
