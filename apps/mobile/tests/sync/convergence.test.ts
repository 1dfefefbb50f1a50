import fc from 'fast-check';

import { migrateDatabase } from '../../src/database/migrations';
import { eraseAllData } from '../../src/database/ownerRepository';
import { RECORD_KINDS } from '../../src/database/records';
import { countUnsyncedChanges } from '../../src/database/syncRepository';
import { createFakeDatabase } from '../fakes/database';
import { getDeviceData, OWNER_ID, Simulation, type Device } from './simulation';

const SEED = 20270108;
const RUN_COUNT = 80;
const DEVICE_COUNT = 3;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const edits = fc.record({
  kind: fc.constantFrom(...RECORD_KINDS),
  recordIndex: fc.nat(1),
  isDeletion: fc.boolean(),
});
const requestOutcomes = fc.oneof(fc.constantFrom('ok', 'request_lost', 'response_lost'), edits);
const actions = fc.oneof(
  { weight: 6, arbitrary: fc.record({ edit: edits }) },
  { weight: 6, arbitrary: fc.record({ sync: fc.array(requestOutcomes, { maxLength: 3 }) }) },
  { weight: 1, arbitrary: fc.constant('clear_history') },
);
const scenarios = fc.array(fc.tuple(fc.nat(DEVICE_COUNT - 1), actions), {
  maxLength: 30,
  size: 'max',
});
const clockSkews = fc.array(fc.integer({ min: -YEAR_MS, max: YEAR_MS }), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

const databaseServices = Array.from({ length: DEVICE_COUNT }, createFakeDatabase);

async function createDevice(clockSkewMs: number, index: number): Promise<Device> {
  const database = await databaseServices[index]!.openDatabase();
  await migrateDatabase(database);
  await eraseAllData(database);
  return { installId: `device-${index}`, database, clockSkewMs };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('devices with skewed clocks and lost messages converge on the last edit of each record', async () => {
  const property = fc.asyncProperty(clockSkews, scenarios, async (skews, scenario) => {
    const simulation = new Simulation();
    const devices = await Promise.all(skews.map(createDevice));

    for (const [deviceIndex, action] of scenario) {
      const device = devices[deviceIndex]!;
      if (action === 'clear_history') await simulation.clearHistory(device);
      else if ('edit' in action) await simulation.editRecord(device, action.edit);
      else await simulation.syncDevice(device, action.sync);
    }
    for (const device of [...devices, ...devices]) await simulation.syncDevice(device);

    const expectedData = Object.fromEntries(simulation.expectedData);
    expect(simulation.server.getLiveData()).toEqual(expectedData);
    for (const device of devices) {
      expect(await getDeviceData(device)).toEqual(expectedData);
      expect(await countUnsyncedChanges(device.database, OWNER_ID)).toBe(0);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
