import { create } from 'zustand';

const STANDARD_FONT_SIZE = 16;

const currentScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / STANDARD_FONT_SIZE;

const useScale = create(currentScale);

// No event tells of a change in the browser's font size, but a box one rem wide changes with it.
const gauge = document.body.appendChild(document.createElement('div'));
gauge.style.cssText = 'position: fixed; width: 1rem';
new ResizeObserver(() => useScale.setState(currentScale(), true)).observe(gauge);

export function useTextScale(): number {
  return useScale();
}
