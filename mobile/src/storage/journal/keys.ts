export const TRADE_PREFIX = 'trade:';
/** Marks the planned and active trades, so that launch need not read the rest. Only a hint. */
export const OPEN_PREFIX = 'open:';
/** The id of a trade that was erased, so that an import can ask before bringing it back. */
export const ERASED_PREFIX = 'erased:';
/** An unreadable value that was moved aside to make room for a good copy of its trade. */
export const DAMAGED_PREFIX = 'damaged:';
export const META_PREFIX = 'meta:';
export const LOCAL_PREFIX = 'local:';
export const SHARED_PREFIX = 'shared:';

export const tradeKey = (id: string): string => TRADE_PREFIX + id;
export const idInKey = (key: string): string => key.slice(key.indexOf(':') + 1);
