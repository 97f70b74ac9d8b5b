import { useAccountServices } from '../context/AccountProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

const selectCurrentRateSet = rateSets => rateSets[0] ?? null;

/** Every rate version, the current one first. */
export const useRateSets = options =>
  useDatabaseQuery(
    ['rateSets'],
    useAccountServices().rateService.listRateSets,
    options,
  );

export const useCurrentRateSet = () =>
  useRateSets({ select: selectCurrentRateSet });
