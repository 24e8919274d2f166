import { createTestAudition } from '../../../test/test-auditions';
import { createPhone, createUserScope } from '../../../test/test-phone';
import { getAuditionStore } from './audition-store';

const audition = createTestAudition();
let phone;

beforeEach(() => {
  phone = { ...createPhone(), credentials: { token: 'token', user: { id: 'user' } } };
});

/** Each call creates a new store on the same storage, as a launch does. */
const launchStore = () => getAuditionStore(createUserScope(phone)).getState();

test('lists the latest date first, and within a date the latest entry first', () => {
  const newest = createTestAudition({ date: '2026-03-02' });
  const loggedLater = createTestAudition({ createdAt: '2026-03-01T11:00:00.000Z' });

  launchStore().mergeServerVersions([audition, newest, loggedLater]);

  expect(launchStore().listAuditions()).toEqual([newest, loggedLater, audition]);
});

test('keeps createdAt when an audition is edited', () => {
  launchStore().mergeServerVersions([audition]);

  launchStore().saveAudition(audition.id, { ...audition, status: 'booked' });

  expect(launchStore().getAudition(audition.id)).toMatchObject({ status: 'booked', createdAt: audition.createdAt });
});

test('reads no synced audition at launch', () => {
  launchStore().mergeServerVersions([audition]);
  const scope = createUserScope(phone);
  const getString = jest.spyOn(scope.storage, 'getString');

  getAuditionStore(scope);

  expect(getString).not.toHaveBeenCalled();
});

test('keeps the same list when a pull changes nothing', () => {
  const store = launchStore();
  store.mergeServerVersions([audition]);
  const expectedList = store.listAuditions();

  store.mergeServerVersions([{ ...audition }]);

  expect(store.listAuditions()).toBe(expectedList);
});

test('does not list an audition whose write failed', () => {
  const store = launchStore();
  phone.keyValueStores.setDiskFull(true);

  expect(() => store.saveAudition(audition.id, audition)).toThrow('the disk is full');
  expect(store.listAuditions()).toEqual([]);
});

test('merges the other records when one is unreadable', () => {
  const { storage } = createUserScope(phone);
  const otherAudition = createTestAudition();
  storage.setString(`audition/${audition.id}`, '{"version":');

  launchStore().mergeServerVersions([audition, otherAudition]);

  expect(launchStore().listAuditions()).toEqual([otherAudition]);
});

test('does not overwrite an unreadable record during a merge', () => {
  const { storage } = createUserScope(phone);
  const otherAudition = createTestAudition();
  storage.setString(`audition/${audition.id}`, '{"version":');

  launchStore().mergeServerVersions([audition, otherAudition]);

  expect(storage.getString(`audition/${audition.id}`)).toBe('{"version":');
});
