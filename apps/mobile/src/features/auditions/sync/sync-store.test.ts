import { waitFor } from '@testing-library/react-native';
import { createFakeClock } from '../../../../dev/fake-clock';
import { createSyncClient } from '../../../../test/audition-sync-driver';
import { failRequests, interceptRequests } from '../../../../test/network-faults';
import { createTestAudition, listServerAuditions, putServerAudition } from '../../../../test/test-auditions';
import { createCredentials } from '../../../../test/test-server';

const HOUR_MS = 3_600_000;
const audition = createTestAudition();
let credentials, client;

beforeEach(async () => {
  credentials = await createCredentials();
  client = await createSyncClient(credentials);
});

const listProjects = (auditions) => auditions.map(({ project }) => project);
const listServerProjects = async () => listProjects(await listServerAuditions(credentials));

async function saveAndSync(syncClient, savedAudition) {
  syncClient.saveAudition(savedAudition);
  await syncClient.runSync();
}

describe('durability', () => {
  test('keeps an audition that was saved offline across a restart', async () => {
    client.network.setOnline(false);
    await saveAndSync(client, audition);

    client.restartApp();

    expect(listProjects(client.listAuditions())).toEqual([audition.project]);
    expect(client.getSyncStatus(audition.id)).toBe('pending');
  });

  test('creates no duplicate when a response is lost', async () => {
    client.network.dropNextResponse(({ method }) => method === 'PUT');
    await saveAndSync(client, audition);

    await client.runSync();

    expect(client.network.requests.filter(({ method }) => method === 'PUT')).toHaveLength(2);
    expect(await listServerProjects()).toEqual([audition.project]);
  });

  test('keeps an audition pending when it is edited during a push', async () => {
    const statusesAtRequest = [];
    const editOnFirstRequest = jest
      .fn()
      .mockImplementationOnce(() => client.saveAudition({ ...audition, project: 'Edited' }));
    interceptRequests(client.phone, (url, init, forwardRequest) => {
      editOnFirstRequest();
      statusesAtRequest.push(`${init.method} ${client.getSyncStatus(audition.id)}`);
      return forwardRequest(url, init);
    });

    await saveAndSync(client, audition);
    await client.runSync();

    expect(statusesAtRequest.slice(0, 4)).toEqual(['PUT pending', 'GET pending', 'PUT pending', 'GET synced']);
    expect(await listServerProjects()).toEqual(['Edited']);
  });

  test('pushes a synced audition again when the server does not list it', async () => {
    const { fetch } = client.phone;
    const acknowledgement = { status: 204, headers: new Map(), text: async () => '' };
    client.phone.fetch = jest.fn(fetch).mockResolvedValueOnce(acknowledgement);
    await putServerAudition(credentials, createTestAudition({ project: 'Other' }));

    client.saveAudition(audition);

    await waitFor(async () => expect(await listServerProjects()).toContain(audition.project));
  });
});

describe('conflicts', () => {
  const editTo = (project) => (syncClient) => syncClient.saveAudition({ ...audition, project });
  const deleteAudition = (syncClient) => syncClient.deleteAudition(audition.id);

  test.each([
    ['an edit', 'an edit', editTo('Later'), editTo('Earlier'), ['Later']],
    ['an edit', 'a deletion', editTo('Later'), deleteAudition, ['Later']],
    ['a deletion', 'an edit', deleteAudition, editTo('Earlier'), []],
  ])(
    '%s wins over %s that was made earlier and is pushed later',
    async (_later, _earlier, writeLater, writeEarlier, expectedProjects) => {
      await saveAndSync(client, audition);
      const laterClient = await createSyncClient(credentials, { clock: createFakeClock(Date.now() + HOUR_MS) });
      client.network.setOnline(false);
      writeEarlier(client);
      writeLater(laterClient);
      await laterClient.runSync();

      client.network.setOnline(true);
      await client.runSync();

      expect(listProjects(client.listAuditions())).toEqual(expectedProjects);
      expect(await listServerProjects()).toEqual(expectedProjects);
    },
  );

  test('adopts the stored version when two edits have the same timestamp', async () => {
    const otherClient = await createSyncClient(credentials, { clock: client.phone.clock });
    await saveAndSync(otherClient, { ...audition, project: 'Stored' });

    await saveAndSync(client, audition);

    expect(listProjects(client.listAuditions())).toEqual(['Stored']);
  });

  test('replaces the version that an edit was made on, although the clock is slow', async () => {
    await saveAndSync(client, audition);
    const slowClient = await createSyncClient(credentials, { clock: createFakeClock(Date.now() - HOUR_MS) });

    await saveAndSync(slowClient, { ...audition, project: 'Edited' });

    expect(await listServerProjects()).toEqual(['Edited']);
  });
});

describe('errors', () => {
  test.each([
    ['invalid_request', 'invalid'],
    ['audition_limit', 'over_limit'],
    ['internal_error', 'pending'],
  ])('keeps a record that gets the error %s, and pushes the next one', async (code, expectedSyncStatus) => {
    failRequests(client.phone, `/auditions/${audition.id}`, code);
    client.saveAudition(audition);

    await saveAndSync(client, createTestAudition({ project: 'Next' }));

    expect(client.getSyncStatus(audition.id)).toBe(expectedSyncStatus);
    expect(await listServerProjects()).toEqual(['Next']);
  });

  test('keeps no record of a deleted audition that was over the limit', async () => {
    failRequests(client.phone, `/auditions/${audition.id}`, 'audition_limit');
    await saveAndSync(client, audition);

    client.deleteAudition(audition.id);
    await client.runSync();

    expect(client.listActiveRecords()).toEqual([]);
  });

  test('syncs text that contains U+0000', async () => {
    await saveAndSync(client, { ...audition, project: 'The\0 Key' });

    expect(await listServerProjects()).toEqual(['The Key']);
  });
});

describe("another user's phone", () => {
  let otherClient;

  beforeEach(async () => {
    await saveAndSync(client, audition);
    otherClient = await createSyncClient(await createCredentials(), { clock: createFakeClock(Date.now() + HOUR_MS) });
  });

  test('cannot read the audition', () => {
    expect(otherClient.listAuditions()).toEqual([]);
  });

  test('cannot change the audition by its id', async () => {
    await saveAndSync(otherClient, { ...audition, project: 'Changed' });

    expect(await listServerProjects()).toEqual([audition.project]);
  });

  test('cannot delete the audition by its id', async () => {
    otherClient.deleteAudition(audition.id);
    await otherClient.runSync();

    expect(await listServerProjects()).toEqual([audition.project]);
  });
});
