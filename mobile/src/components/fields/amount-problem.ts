import { MAX_DECIMALS, MAX_WHOLE_DIGITS, amountAsTyped, type AmountProblem } from '@journal/core';
import { t } from '@lingui/core/macro';

/** Words what `readAmount` refused. */
export function wordAmountProblem(reading: AmountProblem, locale: string): string {
  switch (reading.problem) {
    case 'empty':
      return t`Enter a number`;
    case 'notANumber': {
      const example = amountAsTyped('1234.56', locale);
      return t`Enter a number such as ${example}`;
    }
    case 'negative':
      return t`Enter a number without a minus sign`;
    case 'tooManyDigits':
      return t`Use at most ${MAX_WHOLE_DIGITS} whole digits and ${MAX_DECIMALS} decimals`;
    case 'ambiguous': {
      const decimal = amountAsTyped(reading.asDecimal, locale);
      const thousands = reading.asThousands;
      return t`This could be ${decimal} or ${thousands}. Type the one you mean`;
    }
  }
}
