import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { canCall, extendRun } from './chat.js';

const at = (...positions) => positions.map((position) => ({ position }));

test('a call needs a message and a thread that is not read-only', () => {
  assert.equal(canCall({ lastPosition: 0, readOnly: false }), false);
  assert.equal(canCall({ lastPosition: 1, readOnly: false }), true);
  assert.equal(canCall({ lastPosition: 1, readOnly: true }), false);
});

test('a message that would leave a gap is left out and reported', () => {
  assert.deepEqual(extendRun(at(7, 8), at(11, 9, 3)), { messages: at(7, 8, 9), missed: true });
  assert.deepEqual(extendRun([], at(2)), { messages: [], missed: true });
});

test('a late copy does not bring back a removed message', () => {
  const removed = [{ position: 1, removed: true }];
  assert.deepEqual(extendRun(removed, [{ position: 1, text: 'Rude' }]).messages, removed);
});

test('whatever arrives, in any order and however often, a run has no gaps or repeats and loses nothing', () => {
  const batches = fc.array(fc.array(fc.integer({ min: 1, max: 12 })));
  fc.assert(
    fc.property(batches, (arrivals) => {
      let run = [];
      for (const batch of arrivals) {
        const { messages, missed } = extendRun(run, at(...batch));
        assert.deepEqual(messages, at(...messages.map((_, index) => index + 1)));
        assert.ok(messages.length >= run.length);
        assert.equal(missed, Math.max(...batch) > messages.length);
        run = messages;
      }
    }),
    { seed: 5 },
  );
});
