export function onPreferenceChangedElsewhere(listener: () => void): void {
  window.addEventListener('storage', listener);
}
