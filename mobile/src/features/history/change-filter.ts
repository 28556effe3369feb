import { storeOrWarn } from '@/components';
import { type HistoryFilter, changeHistoryFilter } from '@/domain/figures/history-filter';

export function changeFilter(change: Partial<HistoryFilter>): void {
  void storeOrWarn(() => changeHistoryFilter(change));
}
