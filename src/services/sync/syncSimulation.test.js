import { SYNC_INVARIANTS } from '../../../tests/support/syncSimulation/invariants';
import { runSyncSimulation } from '../../../tests/support/syncSimulation/runSyncSimulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 36);
const SEEDS = Array.from(
  { length: SEED_COUNT },
  (_, index) => FIRST_SEED + index,
);

describe.each(SEEDS)('after the random history of seed %i', seed => {
  let result;

  beforeAll(async () => {
    // A real timer would start a sync at a different step in each run of a seed.
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    result = await runSyncSimulation(seed);
  });

  afterAll(() => {
    jest.useRealTimers();
    result = null;
  });

  it.each(SYNC_INVARIANTS)('%s', (rule, listViolations) => {
    expect(listViolations(result)).toEqual([]);
  });
});
