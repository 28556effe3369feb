import type { Decimal } from '@journal/core';
import { wordAmountProblem } from '@/components';
import type { Format } from '@/i18n/use-format';

/** A `form.Field`'s validators for an amount. `check` words what is wrong with one that can be read. */
export function amountCheck(
  format: Format,
  check: (amount: Decimal) => string | undefined = () => undefined,
) {
  return {
    onSubmit: ({ value }: { value: string }): string | undefined => {
      const amount = format.read(value);
      return amount.ok ? check(amount.value) : wordAmountProblem(amount, format.locale);
    },
  };
}
