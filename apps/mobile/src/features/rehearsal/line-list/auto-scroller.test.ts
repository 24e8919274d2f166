import { createFakeClock } from '../../../../dev/fake-clock';
import { calculateViewOffset, createAutoScroller } from './auto-scroller';

const TARGET = { rowIndex: 3, viewOffset: 0 };

function createScroller() {
  const clock = createFakeClock();
  const targets = [];
  return { clock, targets, scroller: createAutoScroller(clock, (target) => targets.push(target)) };
}

test('leaves room for the cue line above a short row', () => {
  expect(calculateViewOffset({ rowHeight: 100, viewportHeight: 500, spokenFraction: 0.5 })).toBe(-150);
});

test('shows all of a row that nearly fills the viewport', () => {
  expect(calculateViewOffset({ rowHeight: 450, viewportHeight: 500, spokenFraction: 0 })).toBe(-50);
});

test('follows the spoken words through a row that is taller than the viewport', () => {
  expect(calculateViewOffset({ rowHeight: 2000, viewportHeight: 500, spokenFraction: 0.5 })).toBe(850);
});

test('ignores a short scroll within one row', () => {
  const { scroller, targets } = createScroller();

  scroller.requestScroll(TARGET);
  scroller.requestScroll({ ...TARGET, viewOffset: 20 });

  expect(targets).toEqual([TARGET]);
});

test('does not scroll during a drag or shortly after it', () => {
  const { clock, scroller, targets } = createScroller();

  scroller.handleDragStart();
  scroller.requestScroll(TARGET);
  clock.advanceTime(60_000);
  scroller.handleDragEnd();
  clock.advanceTime(3000);

  expect(targets).toEqual([]);
});

test('applies the latest deferred scroll when the timeout after a drag elapses', () => {
  const { clock, scroller, targets } = createScroller();
  scroller.handleDragStart();
  scroller.handleDragEnd();

  scroller.requestScroll({ ...TARGET, rowIndex: 2 });
  scroller.requestScroll(TARGET);
  clock.advanceTime(4000);

  expect(targets).toEqual([TARGET]);
});

test('stays where the actor dragged while the run does not move', () => {
  const { clock, scroller, targets } = createScroller();
  scroller.requestScroll(TARGET);

  scroller.handleDragStart();
  scroller.handleDragEnd();
  clock.advanceTime(60_000);

  expect(targets).toHaveLength(1);
});
