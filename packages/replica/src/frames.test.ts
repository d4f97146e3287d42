import { frame } from '@textbook/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changesIn, readFrame } from './frames';

test('a frame that cannot be read leads to a catch-up', () => {
  for (const data of ['', '<html>', '{"type":"comment.new"}', '{"type":"from.the.future"}', null]) {
    expect(changesIn(readFrame(data))).toBeNull();
  }
  expect(changesIn(readFrame('{"type":"heartbeat"}'))).toEqual({});
});

test('no input makes reading a frame throw or give a malformed one', () => {
  const types = frame.options.map((option) => option.shape.type.value);
  const nearMiss = fc
    .record({
      type: fc.constantFrom(...types),
      post: fc.jsonValue(),
      comment: fc.jsonValue(),
      changes: fc.dictionary(fc.constantFrom('posts', 'groups', '__proto__'), fc.jsonValue()),
    })
    .map((value) => JSON.stringify(value));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), fc.uint8Array(), nearMiss), (data) => {
      expect(frame.safeParse(readFrame(data)).success).toBe(true);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
