import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { SwitchRow } from '@/components';

interface RestoreSwitchProps {
  count: number;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function RestoreSwitch({ count, ...props }: RestoreSwitchProps) {
  const { t } = useLingui();
  return (
    <SwitchRow
      label={t`Bring back ${plural(count, { one: '# deleted trade', other: '# deleted trades' })}`}
      description={t`In the file, but deleted from this journal.`}
      {...props}
    />
  );
}
