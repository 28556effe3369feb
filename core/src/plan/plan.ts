import { z } from 'zod';
import type { Decimal } from '../amounts';

export const MAX_TARGETS = 5;
export const WEIGHT_PLACES = 2;
export const MAX_THESIS_LENGTH = 10_000;

export const assetClassSchema = z.enum(['stock', 'crypto']);
export type AssetClass = z.infer<typeof assetClassSchema>;

export const directionSchema = z.enum(['long', 'short']);
export type Direction = z.infer<typeof directionSchema>;

export interface WeightedTarget {
  price: Decimal;
  weightPct: Decimal;
}

export interface PlanLevels {
  direction: Direction;
  entry: Decimal;
  stop: Decimal;
  targets: readonly WeightedTarget[];
}

/** All that sizing needs. */
export interface SizablePlan extends PlanLevels {
  accountSize: Decimal;
  riskPct: Decimal;
  assetClass: AssetClass;
  /** The account's currency for 1 of the price currency. Left out where they are the same. */
  rate?: Decimal | null;
  fractionalShares?: boolean;
  /** A size that the user chose. The risk amount and risk % then follow it. */
  quantity?: Decimal | null;
}

/** A target being edited keeps its id, so that a hit on another device still finds it. */
export interface TargetInput extends WeightedTarget {
  id?: string;
}

export interface Plan extends SizablePlan {
  ticker: string;
  currency: string;
  /** The account's currency, if left out. */
  priceCurrency?: string;
  thesis: string;
  targets: readonly TargetInput[];
  clonedFromId?: string | null;
}

export interface TargetDraft {
  price: Decimal | null;
  weightPct: Decimal | null;
}

/** A plan being typed: an amount that is missing or unreadable is null. */
export interface PlanDraft extends Pick<
  Plan,
  | 'ticker'
  | 'assetClass'
  | 'direction'
  | 'thesis'
  | 'priceCurrency'
  | 'rate'
  | 'fractionalShares'
  | 'quantity'
> {
  currency?: string;
  accountSize: Decimal | null;
  riskPct: Decimal | null;
  entry: Decimal | null;
  stop: Decimal | null;
  targets: readonly TargetDraft[];
}
