import { randomUUID } from 'node:crypto';
import { act, render, screen } from '@testing-library/react-native';
import { createFakeClock } from '../../../dev/fake-clock';
import { createTestAudition } from '../../../test/test-auditions';
import { createPhone, createUserScope } from '../../../test/test-phone';
import { ServicesContext } from '../../app/services-context';
import { UserScopeContext } from '../../app/user-scope';
import { getAuditionStore } from './audition-store';
import { ScriptDueLabel } from './ScriptDueLabel';

const SCRIPT_ID = randomUUID();
const createLocalTime = (hour) => new Date(2026, 2, 2, hour);

/** Renders at 08:00 in a new scope, as a launch does. Synced auditions of `SCRIPT_ID` are due at 11:00 and 09:00. */
function renderLabel(scriptId) {
  const clock = createFakeClock(createLocalTime(8).getTime());
  const phone = { ...createPhone(), clock, credentials: { token: 'token', user: { id: 'user' } } };
  const auditions = [11, 9].map((hour) =>
    createTestAudition({ scriptId: SCRIPT_ID, dueAt: createLocalTime(hour).toISOString() }),
  );
  getAuditionStore(createUserScope(phone)).getState().mergeServerVersions(auditions);
  render(
    <ServicesContext value={phone}>
      <UserScopeContext value={createUserScope(phone)}>
        <ScriptDueLabel scriptId={scriptId} />
      </UserScopeContext>
    </ServicesContext>,
  );
  return clock;
}

test('shows the earliest due time of the linked auditions', () => {
  renderLabel(SCRIPT_ID);

  expect(screen.getByText('Due today, 9:00 AM')).toBeOnTheScreen();
});

test('shows the next due time when the earliest has passed', () => {
  const clock = renderLabel(SCRIPT_ID);

  for (let minuteIndex = 0; minuteIndex < 60; minuteIndex++) act(() => clock.advanceTime(60_000));

  expect(screen.getByText('Due today, 11:00 AM')).toBeOnTheScreen();
});

test('shows nothing for another script', () => {
  renderLabel(randomUUID());

  expect(screen.toJSON()).toBeNull();
});
