import {
  describeBackup,
  getRestorePercent,
  getRestoreState,
} from './backupStatus';

const MINUTE_MS = 60 * 1000;

describe('describeBackup', () => {
  it.each([
    [-5, 'Backed up just now'],
    [0.9, 'Backed up just now'],
    [1, 'Backed up 1 minute ago'],
    [59, 'Backed up 59 minutes ago'],
    [60, 'Backed up 1 hour ago'],
    [50 * 60, 'Backed up 2 days ago'],
  ])(
    'describes a backup %d minutes old as "%s"',
    (minuteCount, expectedText) => {
      const status = { pendingCount: 0, lastSyncedAt: 0 };

      expect(describeBackup(status, minuteCount * MINUTE_MS)).toBe(
        expectedText,
      );
    },
  );

  it('claims no backup before the first one has finished', () => {
    expect(describeBackup({ pendingCount: 0, lastSyncedAt: null }, 0)).toBe(
      'Not backed up yet',
    );
  });
});

describe('restore progress', () => {
  it('continues from the end of the download into the apply step', () => {
    const percents = [
      { step: 'download', completedCount: 800 },
      { step: 'apply', completedCount: 0 },
      { step: 'apply', completedCount: 800 },
    ].map(progress => getRestorePercent({ ...progress, totalCount: 800 }));

    expect(percents).toEqual([50, 50, 100]);
  });

  it('reports a running retry as restoring although the last error is still set', () => {
    const activity = {
      isSyncing: true,
      error: new Error('timeout'),
      progress: { step: 'download', completedCount: 1, totalCount: 2 },
    };

    expect(getRestoreState({ activity, isOnline: true })).toBe('restoring');
  });
});
