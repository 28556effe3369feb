/** A trade's id is any string, but a text column holds neither NUL nor half a surrogate pair. JSON escapes both. */
export const tradeKey = (id: string): string => JSON.stringify(id).slice(1, -1);

export const tradeIdOf = (key: string): string => JSON.parse(`"${key}"`);
