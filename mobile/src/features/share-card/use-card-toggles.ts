import { NOTHING_SHOWN, type CardToggles } from '@journal/core';
import { useState } from 'react';
import { usePreference } from '@/storage/preferences';
import { moneyMasked } from '@/storage/settings';

export interface ToggleState {
  toggles: CardToggles;
  change: (change: Partial<CardToggles>) => void;
  eyeShut: boolean;
}

/** All off whenever the screen opens: nothing here is remembered. */
export function useCardToggles(): ToggleState {
  const [toggles, setToggles] = useState(NOTHING_SHOWN);
  const eyeShut = usePreference(moneyMasked);
  // The preview is the image, so the only way to keep money off the screen is to take it off the card.
  if (eyeShut && toggles.showPnl) setToggles({ ...toggles, showPnl: false });
  return { toggles, eyeShut, change: (change) => setToggles((current) => ({ ...current, ...change })) };
}
