import { createDraftQuote, createQuoteTombstone } from './quote';
import { mergeQuotes, selectQuotesToRenumber } from './quoteMerge';
import {
  markAccepted,
  markSent,
  recordShare,
  revertToDraft,
} from './quoteStatus';

const SNAPSHOT = { issuedOn: '2027-01-15', validUntil: '2027-02-14' };
const BASE = {
  ...createDraftQuote({
    id: 'quote',
    shop: {},
    rateSet: {},
    now: 0,
    today: '2027-01-15',
  }),
  number: 5,
};

const editNote = (note, updatedAt = 1) => ({
  ...BASE,
  note,
  contentId: note,
  updatedAt,
});
const sendQuote = quote => markSent(quote, { snapshot: SNAPSHOT, now: 2 });
const shareQuote = quote => recordShare(quote, { snapshot: SNAPSHOT, now: 2 });

describe.each([
  ['local', (first, second) => ({ local: first, remote: second })],
  ['remote', (first, second) => ({ local: second, remote: first })],
])('mergeQuotes when the first version is %s', (side, assignSides) => {
  const mergeVersions = (first, second) =>
    mergeQuotes({
      ...assignSides(first, second),
      baseContentId: BASE.contentId,
    });

  it('keeps the earlier of two edits as a new draft', () => {
    expect(
      mergeVersions(editNote('later', 9), editNote('earlier')),
    ).toMatchObject({
      merged: { note: 'later' },
      copy: {
        note: 'earlier',
        status: 'draft',
        number: null,
        conflictSourceNumber: 5,
      },
    });
  });

  it('keeps a sent document over a later draft edit', () => {
    expect(mergeVersions(sendQuote(BASE), editNote('stale', 9))).toMatchObject({
      merged: sendQuote(BASE),
      copy: { note: 'stale' },
    });
  });

  it('prefers accepted to sent', () => {
    const accepted = markAccepted(sendQuote(BASE), 3);

    expect(
      mergeVersions(accepted, { ...sendQuote(BASE), updatedAt: 9 }),
    ).toEqual({ merged: accepted, copy: null });
  });

  it('prefers an edit to a later delete', () => {
    const tombstone = { ...createQuoteTombstone(BASE), updatedAt: 9 };

    expect(mergeVersions(editNote('edit'), tombstone)).toEqual({
      merged: editNote('edit'),
      copy: null,
    });
  });

  it('prefers a delete to a renumbering', () => {
    expect(
      mergeVersions(createQuoteTombstone(BASE), { ...BASE, number: 6 }).merged
        .deleted,
    ).toBe(true);
  });

  it('keeps two different sent documents under their number', () => {
    expect(
      mergeVersions(sendQuote(editNote('edit')), sendQuote(BASE)),
    ).toMatchObject({
      merged: { note: 'edit', status: 'sent', number: 5 },
      copy: { note: '', status: 'sent', number: 5 },
    });
  });

  it('keeps a shared draft over a later edit', () => {
    expect(mergeVersions(shareQuote(BASE), editNote('stale', 9))).toMatchObject(
      {
        merged: shareQuote(BASE),
        copy: { note: 'stale', number: null },
      },
    );
  });

  it('keeps two different shared drafts under their number', () => {
    expect(
      mergeVersions(
        shareQuote(editNote('later', 9)),
        shareQuote(editNote('earlier')),
      ),
    ).toMatchObject({
      merged: { note: 'later', number: 5 },
      copy: { note: 'earlier', number: 5 },
    });
  });

  it('keeps the number of a deleted version that was shared after a renumbering', () => {
    const tombstone = createQuoteTombstone(shareQuote({ ...BASE, number: 6 }));

    expect(mergeVersions(sendQuote(BASE), tombstone)).toMatchObject({
      merged: { number: 5, deleted: false },
      copy: { number: 6, deleted: true },
    });
  });

  it('makes no copy when only one phone changed the content', () => {
    expect(
      mergeVersions(editNote('edit'), {
        ...revertToDraft(sendQuote(BASE)),
        updatedAt: 9,
      }),
    ).toMatchObject({ merged: { note: 'edit' }, copy: null });
  });

  it('makes no copy when both phones made the same edit', () => {
    expect(
      mergeVersions(editNote('same'), {
        ...editNote('same'),
        contentId: 'other',
      }).copy,
    ).toBeNull();
  });

  it('keeps a shared number over a renumbering', () => {
    expect(
      mergeVersions({ ...editNote('edit'), number: 6 }, shareQuote(BASE)).merged
        .number,
    ).toBe(5);
  });
});

describe('selectQuotesToRenumber', () => {
  const buildRow = (id, numberLocked) => ({
    id,
    number: 5,
    numberLocked,
    deleted: false,
  });

  it('selects the newer of two unshared drafts', () => {
    expect(
      selectQuotesToRenumber([buildRow('old', false), buildRow('new', false)]),
    ).toMatchObject([{ id: 'new' }]);
  });

  it('selects an older draft when the newer quote was shared', () => {
    expect(
      selectQuotesToRenumber([buildRow('old', false), buildRow('new', true)]),
    ).toMatchObject([{ id: 'old' }]);
  });

  it('selects neither of two shared quotes', () => {
    expect(
      selectQuotesToRenumber([buildRow('old', true), buildRow('new', true)]),
    ).toEqual([]);
  });
});
