import { t } from '@lingui/core/macro';
import { toast } from './toast';

/** Stores a preference. If the device refuses, says so and resolves to false. */
export async function storeOrWarn(store: () => unknown): Promise<boolean> {
  try {
    await store();
    return true;
  } catch {
    toast({ kind: 'error', message: t`Could not save that. Free some storage and try again.` });
    return false;
  }
}
