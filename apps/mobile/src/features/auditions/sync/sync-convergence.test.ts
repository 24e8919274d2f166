import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createFakeClock } from '../../../../dev/fake-clock';
import { createSyncClient } from '../../../../test/audition-sync-driver';
import { createTestAudition, listServerAuditions } from '../../../../test/test-auditions';
import { createCredentials } from '../../../../test/test-server';

const START_TIME_MS = Date.parse('2026-03-01T10:00:00Z');
// Two equal clocks produce ties, and the third is an hour slow.
const CLOCK_OFFSETS_MS = [0, 0, -3_600_000];
const AUDITION_IDS = [randomUUID(), randomUUID(), randomUUID()];

function recordWrite({ client, id, writes }) {
  const { version } = client.listActiveRecords().find((record) => record.version.id === id);
  writes.push({ id, timestamp: version.updatedAt ?? version.deletedAt, project: version.project });
}

const ACTIONS = {
  editAudition(step) {
    step.client.saveAudition(createTestAudition({ id: step.id, project: `Write ${step.writes.length}` }));
    recordWrite(step);
  },
  deleteAudition(step) {
    step.client.deleteAudition(step.id);
    recordWrite(step);
  },
  disconnectNetwork: ({ client }) => client.network.setOnline(false),
  reconnectNetwork: ({ client }) => client.network.setOnline(true),
  dropPushResponse: ({ client }) => client.network.dropNextResponse(({ method }) => method !== 'GET'),
  dropPullResponse: ({ client }) => client.network.dropNextResponse(({ method }) => method === 'GET'),
  restartApp: ({ client }) => client.restartApp(),
  advanceClock: ({ client }) => client.phone.clock.advanceTime(2000),
  // Only this action waits for the network, so the others overlap requests in progress.
  runSync: ({ client }) => client.runSync(),
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(fc.constantFrom(...Object.keys(ACTIONS)), fc.constantFrom('editAudition', 'runSync')),
  clientIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
  idIndex: fc.nat(AUDITION_IDS.length - 1),
});

/** The first round delivers every write to the server, and the second delivers the result to every phone. */
async function syncWithoutFaults(clients) {
  for (const { network } of clients) {
    network.dropNextResponse(() => false);
    network.setOnline(true);
  }
  await Promise.all(clients.map((client) => client.runSync()));
  await Promise.all(clients.map((client) => client.runSync()));
}

/** A deleted or unwritten audition has the project `undefined`. Any write that ties for latest may win. */
function hasLatestWrite(auditions, writes, id) {
  const candidates = [{ timestamp: '' }, ...writes.filter((write) => write.id === id)];
  const latestTimestamp = candidates
    .map(({ timestamp }) => timestamp)
    .sort()
    .at(-1);
  const actualProject = auditions.find((audition) => audition.id === id)?.project;
  return candidates.some(({ timestamp, project }) => timestamp === latestTimestamp && project === actualProject);
}

test('three phones converge on the latest writes after edits, deletions, outages, lost responses and restarts', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
    const credentials = await createCredentials();
    const clocks = CLOCK_OFFSETS_MS.map((offsetMs) => createFakeClock(START_TIME_MS + offsetMs));
    const clients = await Promise.all(clocks.map((clock) => createSyncClient(credentials, { clock })));
    const writes = [];

    for (const { actionName, clientIndex, idIndex } of steps) {
      await ACTIONS[actionName]({ client: clients[clientIndex], id: AUDITION_IDS[idIndex], writes });
    }
    await syncWithoutFaults(clients);

    const serverAuditions = await listServerAuditions(credentials);
    expect(AUDITION_IDS.filter((id) => !hasLatestWrite(serverAuditions, writes, id))).toEqual([]);
    for (const client of clients) {
      expect(new Set(client.listAuditions())).toEqual(new Set(serverAuditions));
      expect(client.listActiveRecords()).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 7, numRuns: 25 });
});
