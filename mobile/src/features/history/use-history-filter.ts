import { create } from 'zustand';
import { NO_FILTER, type HistoryFilter } from './filter-trades';

export const useHistoryFilter = create<HistoryFilter>(() => NO_FILTER);

export const changeFilter = (change: Partial<HistoryFilter>): void => useHistoryFilter.setState(change);
export const clearFilter = (): void => changeFilter(NO_FILTER);
