import {
  type SizingInput,
  exact,
  flooredQuantityToCount,
  quantityFittingAccount,
  toDecimal,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Banner } from '@/components';
import { wordUnits } from '@/domain/ladder/level-words';
import { useIsAccountSizeChosen } from '@/domain/settings/use-is-account-size-chosen';
import { useFormat } from '@/i18n/use-format';
import { useSettings } from '@/storage/settings';
import { useFollowing } from '../form/following';
import type { FormControls } from '../form/form-controls';
import { setFractionalShares } from '../form/fractional-shares';
import type { Reading } from '../form/read-values';

interface NoteProps {
  reading: Reading;
  controls: FormControls;
}

/** At most one remark on a size that can be saved, with the way to put it right. */
function SizeRemark({ reading, sizing, controls }: NoteProps & { sizing: SizingInput }) {
  const { t } = useLingui();
  const format = useFormat();
  const { positionValue, accountMultiple, riskAmount, atRisk } = reading.size!;
  const { accountSize, currency } = reading.account;
  const choosing = (label: string, quantity: string | null) =>
    quantity === null ? undefined : { label, onPress: () => controls.set({ quantity }) };

  if (exact(positionValue).gt(accountSize)) {
    const [value, multiple] = [format.money(positionValue, currency), format.ratio(accountMultiple)];
    return (
      <Banner
        kind="warning"
        testID="position-warning"
        message={t`This position is larger than the account: ${value}, or ${multiple}× its size.`}
        action={choosing(t`Fit to account`, quantityFittingAccount(sizing))}
      />
    );
  }
  const floored = flooredQuantityToCount(sizing);
  if (floored === null) return null;
  const unused = format.money(toDecimal(exact(riskAmount).minus(atRisk)), currency);
  const stopOut = format.signedR(-exact(atRisk).div(riskAmount).toNumber());
  return (
    <Banner
      kind="neutral"
      testID="floored-note"
      message={t`Rounding down leaves ${unused} of the budget unused, so a stop-out would count as ${stopOut}.`}
      action={choosing(t`Count this size as 1R`, floored)}
    />
  );
}

function OldAccountNote({ reading: { account }, controls }: NoteProps) {
  const { t } = useLingui();
  const format = useFormat();
  const settings = useSettings();
  const isChosen = useIsAccountSizeChosen();
  const isOnOldAccount =
    account.accountSize !== settings.accountSize || account.currency !== settings.currency;
  if (!isOnOldAccount || !isChosen) return null;
  const current = format.money(settings.accountSize, settings.currency);
  return (
    <Banner
      kind="neutral"
      message={t`This plan keeps the account size that it was made with. Settings now has ${current}.`}
      action={{ label: t`Re-size`, onPress: () => controls.set({ resized: true }) }}
    />
  );
}

export function SizeNotes({ controls }: { controls: FormControls }) {
  const { t } = useLingui();
  const format = useFormat();
  const { reading, problems, isSizeSettled } = useFollowing();
  const { values, draft, sizing } = reading;
  const error = problems.find(({ place }) => place === 'quantity');
  const fractionsWouldHelp =
    error?.code === 'quantityZero' && draft.assetClass === 'stock' && !draft.fractionalShares;
  const units = values.quantity && wordUnits(values.quantity, draft.assetClass, format);
  return (
    <>
      {error && (
        <View ref={controls.focus.refFor('quantity')} collapsable={false}>
          <Banner
            kind="error"
            message={error.message}
            testID="quantity-error"
            action={
              fractionsWouldHelp
                ? { label: t`Use fractional shares`, onPress: () => setFractionalShares(true, controls) }
                : undefined
            }
          />
        </View>
      )}
      {isSizeSettled && !error && sizing && (
        <SizeRemark reading={reading} sizing={sizing} controls={controls} />
      )}
      {units ? (
        <Banner
          kind="neutral"
          testID="chosen-size"
          message={t`You chose ${units}, so 1R and the risk % follow that size.`}
          action={{ label: t`Size from risk % again`, onPress: () => controls.set({ quantity: null }) }}
        />
      ) : null}
      <OldAccountNote reading={reading} controls={controls} />
    </>
  );
}
