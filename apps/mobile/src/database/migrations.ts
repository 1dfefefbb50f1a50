import type { Database } from '../services/database/types';
import { runInTransaction } from './transaction';

// `data` is the record as the API's JSON, or NULL for a deletion that the server has not seen.
const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL,
  edited_at TEXT NOT NULL,
  edit_count INTEGER NOT NULL DEFAULT 0,
  sync_status TEXT NOT NULL CHECK (sync_status IN ('pending', 'synced', 'rejected')),
  data TEXT`;

const CREATE_HISTORY_AND_PRESETS = `
  CREATE TABLE jobs (${RECORD_COLUMNS}, created_at INTEGER, favourite INTEGER, search_text TEXT);
  CREATE INDEX jobs_by_owner ON jobs (owner_id, sync_status);
  -- Covers every filter of the timeline, so that a search reads no job's JSON until it matches.
  CREATE INDEX jobs_by_time ON jobs (created_at, id, owner_id, favourite, search_text);

  CREATE TABLE presets (${RECORD_COLUMNS});

  CREATE TABLE sync_state (owner_id TEXT PRIMARY KEY, revision INTEGER NOT NULL, synced_at TEXT);`;

const ADD_GLOSSARY_AND_JOB_OPTIONS = `
  CREATE TABLE glossary_terms (${RECORD_COLUMNS});

  UPDATE jobs SET data = json_set(
    json_insert(data, '$.tone', 'automatic', '$.context', ''),
    '$.results', json((
      SELECT json_group_array(json_set(
        json_insert(result.value,
          '$.pronunciation', NULL, '$.unappliedOptions', json('[]'), '$.unappliedTerms', json('[]')),
        '$.engineOutputs', json((
          SELECT json_group_array(json_insert(output.value,
            '$.pronunciation', NULL, '$.unappliedOptions', json('[]'), '$.unappliedTerms', json('[]')))
          FROM json_each(result.value, '$.engineOutputs') AS output
        ))
      ))
      FROM json_each(jobs.data, '$.results') AS result
    ))
  ) WHERE data IS NOT NULL;`;

/** Entry N takes the schema from version N to N + 1. Append to change it; never edit an entry. */
const MIGRATIONS = [CREATE_HISTORY_AND_PRESETS, ADD_GLOSSARY_AND_JOB_OPTIONS];

export async function migrateDatabase(
  database: Database,
  targetVersion = MIGRATIONS.length,
): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row?.user_version ?? 0; version < targetVersion; version += 1) {
    await runInTransaction(database, () =>
      database.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
