/** A phone runs one copy of the app, so nothing else writes its preferences. */
export function onPreferenceChangedElsewhere(_listener: () => void): void {}
