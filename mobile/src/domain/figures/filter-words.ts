import type { TradeFilter } from '@journal/core';
import { t } from '@lingui/core/macro';
import type { IconName } from '@/components';
import { ASSET_CLASS_NAMES, DIRECTION_NAMES } from '@/domain/trade/trade-chips';

interface FilterPart {
  field: keyof TradeFilter;
  name: string;
  icon?: IconName;
}

/** What a filter asks for, part by part. */
export function filterParts({ setup, tag, direction, assetClass }: TradeFilter): FilterPart[] {
  const parts: (FilterPart | false)[] = [
    setup !== undefined && { field: 'setup', name: setup ?? t`No setup`, icon: 'setup' },
    tag !== undefined && { field: 'tag', name: tag ?? t`No tags`, icon: 'tag' },
    direction !== undefined && { field: 'direction', name: t(DIRECTION_NAMES[direction]) },
    assetClass !== undefined && { field: 'assetClass', name: t(ASSET_CLASS_NAMES[assetClass]) },
  ];
  return parts.filter((part) => part !== false);
}
