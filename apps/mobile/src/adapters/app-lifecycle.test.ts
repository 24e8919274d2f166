import { createAppLifecycle } from './app-lifecycle';

function recordEvents(statuses) {
  const listeners = [];
  const events = [];
  const lifecycle = createAppLifecycle({
    currentState: 'active',
    addEventListener: (_eventName, listener) => listeners.push(listener),
  });
  lifecycle.subscribeToBackground(() => events.push('background'));
  lifecycle.subscribeToResume(() => events.push('resume'));
  for (const status of statuses) listeners.forEach((listener) => listener(status));
  return events;
}

test('reports a switch to another app and back', () => {
  expect(recordEvents(['inactive', 'background', 'inactive', 'active'])).toEqual(['background', 'resume']);
});

test('reports nothing for an iOS system dialog', () => {
  expect(recordEvents(['inactive', 'active'])).toEqual([]);
});
