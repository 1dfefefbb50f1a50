import type { TranslationJob } from '../../src/api/types';
import { listHistory, type HistoryQuery } from '../../src/database/historyRepository';
import { migrateDatabase } from '../../src/database/migrations';
import { listRecords, writeRecord } from '../../src/database/recordRepository';
import {
  applyPulledPage,
  countUnsyncedChanges,
  getSyncState,
} from '../../src/database/syncRepository';
import { runInTransaction } from '../../src/database/transaction';
import type { Database } from '../../src/services/database/types';
import { createFakeDatabase } from '../fakes/database';
import { buildJob, buildResult } from '../fakes/fixtures';

const ownerId = 'user-ana';
let database: Database;

async function writeJobs(...jobs: TranslationJob[]) {
  for (const job of jobs) await writeRecord(database, 'job', { id: job.id, ownerId, data: job });
}

async function listJobs(query: Partial<HistoryQuery> = {}) {
  return (await listHistory(database, { ownerId, limit: 100, ...query })).map(({ data }) => data);
}

beforeEach(async () => {
  database = await createFakeDatabase().openDatabase();
});

describe('migration from version 1', () => {
  const NEWER_FIELDS = ['tone', 'context', 'pronunciation', 'unappliedOptions', 'unappliedTerms'];

  function convertToVersion1(job: TranslationJob) {
    return JSON.parse(
      JSON.stringify(job, (key, value) => (NEWER_FIELDS.includes(key) ? undefined : value)),
    );
  }

  beforeEach(() => migrateDatabase(database, 1));

  test('a job opens whole, with the default tone, context and notes', async () => {
    const results = ['ja', 'ar', 'es'].map((targetLang) =>
      buildResult({
        targetLang,
        combinedText: `"駅" \\ 🎉\n${targetLang}`,
        combinerOutput: undefined,
      }),
    );
    const job = buildJob({ sourceText: '{"Bring":\n- milk 🎉}', favourite: true, results });
    await writeJobs(convertToVersion1(job));
    await migrateDatabase(database);
    expect(await listJobs({ searchText: '駅', favouritesOnly: true })).toEqual([job]);
  });

  test('presets, unsynced deletions and the sync revision are kept', async () => {
    const preset = { name: 'Europe trip', langs: ['es', 'fr'] };
    await writeRecord(database, 'preset', { id: 'preset', ownerId, data: preset });
    await writeRecord(database, 'job', { id: 'deleted', ownerId, data: null });
    await database.runAsync('INSERT INTO sync_state VALUES (?, 7, NULL)', [ownerId]);
    await migrateDatabase(database);

    expect(await listRecords(database, 'preset', ownerId)).toMatchObject([{ data: preset }]);
    expect(await countUnsyncedChanges(database, ownerId)).toBe(2);
    expect((await getSyncState(database, ownerId)).revision).toBe(7);
  });
});

describe('history', () => {
  beforeEach(() => migrateDatabase(database));

  test.each([
    ['车站', '火车站'],
    ['где', 'Где вокзал?'],
    ['estacion', 'La estación'],
    ['ESTACIÓN la', 'La estación'],
    ['50%', '50% off'],
    ['a_b', 'a_b'],
    ["it's", 'It’s'],
  ])(
    'a search for %s finds only %s, as source text and as translation',
    async (searchText, expected) => {
      const texts = [
        '火车站',
        'Где вокзал?',
        'La estación',
        '50% off',
        '500 off',
        'a_b',
        'a-b',
        'It’s',
      ];
      await writeJobs(
        ...texts.map((text) =>
          buildJob({ id: `source ${text}`, sourceText: text, translations: { es: '.' } }),
        ),
        ...texts.map((text) =>
          buildJob({
            id: `translation ${text}`,
            sourceText: '.',
            translations: { fr: '.', es: text },
          }),
        ),
      );
      const ids = (await listJobs({ searchText })).map(({ id }) => id);
      expect(ids.sort()).toEqual([`source ${expected}`, `translation ${expected}`]);
    },
  );

  test('a search finds the words after a NUL character', async () => {
    await writeJobs(buildJob({ sourceText: 'copied\0from a PDF' }), buildJob());
    expect(await listJobs({ searchText: 'pdf' })).toHaveLength(1);
  });

  test('a pasted search of 2,000 words finds its job', async () => {
    const sourceText = Array.from({ length: 2_000 }, (_, index) => `w${index}`).join(' ');
    await writeJobs(buildJob({ sourceText }), buildJob());
    expect(await listJobs({ searchText: sourceText })).toHaveLength(1);
  });

  test('jobs are ordered by time, whatever the format of their timestamps', async () => {
    await writeJobs(
      buildJob({ id: 'second', createdAt: '2027-01-08T10:00:00Z' }),
      buildJob({ id: 'third', createdAt: '2027-01-08T10:00:00.500000Z' }),
      buildJob({ id: 'first', createdAt: '2027-01-08T11:00:00+02:00' }),
    );
    expect((await listJobs()).map(({ id }) => id)).toEqual(['third', 'second', 'first']);
  });

  test('pages neither skip nor repeat jobs with the same time', async () => {
    await writeJobs(...[...'abc'].map((id) => buildJob({ id, createdAt: '2027-01-08T10:00:00Z' })));
    const firstPage = await listJobs({ limit: 2 });
    const secondPage = await listJobs({ limit: 2, after: firstPage.at(-1) });
    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual([...'cba']);
  });

  test('a full page of 500 jobs is stored', async () => {
    const changes = Array.from({ length: 500 }, () => buildJob()).map(
      (job) => ({ kind: 'job', id: job.id, editedAt: job.createdAt, data: job }) as const,
    );
    await applyPulledPage(database, ownerId, { changes, revision: 500, hasMore: false });
    expect(await listJobs({ limit: 501 })).toHaveLength(500);
  });

  test('a failed transaction does not undo a write that was queued behind it', async () => {
    const failure = runInTransaction(database, () => database.execAsync('SELECT * FROM missing'));
    const write = writeJobs(buildJob());
    await expect(failure).rejects.toThrow('no such table');
    await write;
    expect(await listJobs()).toHaveLength(1);
  });
});
