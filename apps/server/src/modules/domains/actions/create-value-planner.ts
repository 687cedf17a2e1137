import {
  CHANGED_SINCE,
  type ChangePlan,
  type DomainAction,
  type PlannedChange,
} from '../changes/domain-action';
import type { Domain } from '../domain';

interface ValueRules<Params, Value, State> {
  getCurrentValue(domain: Domain, state: State): Value;
  getRequestedValue(params: Params, state: State): Value;
  areEqual?(left: Value, right: Value): boolean;
  /** Refuses or annotates a change. It applies to an undo too. */
  checkChange?(change: PlannedChange<Value>, domain: Domain, state: State): ChangePlan<Value>;
}

/** Returns the planning methods of an action that replaces one value. */
export function createValuePlanner<Params, Value, State>({
  getCurrentValue,
  getRequestedValue,
  areEqual = Object.is,
  checkChange = (change) => change,
}: ValueRules<Params, Value, State>): Pick<
  DomainAction<Params, Value, State>,
  'planChange' | 'planRevert'
> {
  function planValue(domain: Domain, after: Value, state: State): ChangePlan<Value> {
    const before = getCurrentValue(domain, state);
    if (areEqual(before, after)) return { outcome: 'unchanged' };
    return checkChange({ outcome: 'change', before, after }, domain, state);
  }

  return {
    planChange: (domain, params, state) =>
      planValue(domain, getRequestedValue(params, state), state),
    planRevert: (domain, original, state) =>
      areEqual(getCurrentValue(domain, state), original.after)
        ? planValue(domain, original.before, state)
        : CHANGED_SINCE,
  };
}
