import { runSyncSimulation } from '../../../tests/support/syncSimulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 8);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

describe.each(SEEDS)(
  'two devices after the random history of seed %i',
  seed => {
    let result;

    beforeAll(async () => {
      result = await runSyncSimulation(seed);
    });

    afterAll(() => {
      result = null;
    });

    it('hold the same records as the server', () => {
      expect(result.recordsByDevice).toEqual([
        result.serverRecords,
        result.serverRecords,
      ]);
    });

    it('keep all content that no user deleted', () => {
      const { edited, deleted } = result.history;
      const keptNotes = [...result.quotes, ...deleted].map(({ note }) => note);

      expect(
        edited.filter(
          ({ note }) => !keptNotes.some(keptNote => keptNote.startsWith(note)),
        ),
      ).toEqual([]);
    });

    it('keep every sent document that no user reverted', () => {
      const { sent, reverted } = result.history;
      const getDocumentKey = ({ number, note }) => `${number}:${note}`;
      const keptQuotes = [
        ...result.quotes.filter(({ status }) => status !== 'draft'),
        ...reverted,
      ];

      expect(keptQuotes.map(getDocumentKey)).toEqual(
        expect.arrayContaining(sent.map(getDocumentKey)),
      );
    });

    it('repeat a number only on quotes that a customer may have seen', () => {
      const isRepeated = quote =>
        result.quotes.some(
          other => other !== quote && other.number === quote.number,
        );

      expect(
        result.quotes.filter(quote => isRepeated(quote) && !quote.numberLocked),
      ).toEqual([]);
    });

    it('have no quote for a deleted customer', () => {
      expect(
        result.quotes.filter(
          ({ customerId }) =>
            result.serverRecords[`customer:${customerId}`].deleted,
        ),
      ).toEqual([]);
    });
  },
);
