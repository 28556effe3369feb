import type { Command } from '@journal/core';
import type { ComponentType } from 'react';

/** The public toggle, which the route lends the Editor while sync is on. */
export interface PublicSlot {
  /** Drawn on the page, beneath the thesis. */
  Toggle: ComponentType<{ value: boolean; onChange: (value: boolean) => void }>;
  /** Stored together with the plan on Save, and only if the user changed the toggle. */
  commandFor: (isPublic: boolean) => Command;
}
