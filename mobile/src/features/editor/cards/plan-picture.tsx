import { planOutcomes } from '@journal/core';
import { LadderCard } from './ladder-card';
import { OpenRiskCard } from './open-risk-card';
import { OutcomesCard } from './outcomes-card';
import type { Reading } from '../form/read-values';

/** What the plan comes to. Each card appears once there is something to put in it. */
export function PlanPicture({ reading }: { reading: Reading }) {
  const { levels, size, whole, account } = reading;
  const outcomes = whole && planOutcomes(whole.plan, whole.sized);
  return (
    <>
      {levels && <LadderCard levels={levels} reading={reading} targetPnls={outcomes?.targetPnls} />}
      {outcomes && <OutcomesCard outcomes={outcomes} currency={account.currency} />}
      {size && <OpenRiskCard atRisk={size.atRisk} account={account} />}
    </>
  );
}
