import { storeOrWarn } from '@/components';
import { changeSettings } from '@/storage/settings';
import type { FormControls } from './form-controls';

/** Changes the setting, and this plan with it even if it was saved under the other. */
export async function setFractionalShares(fractionalShares: boolean, controls: FormControls): Promise<void> {
  if (await storeOrWarn(() => changeSettings({ fractionalShares }))) controls.amend({ fractionalShares });
}
