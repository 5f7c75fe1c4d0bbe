import { getLayout } from '../testing/createFakeLoader';
import { processEvents } from './macos';
import { METHODS } from './methods';
import { createFakeMacos } from './testing/createFakeMacos';

test('declares each function under its own name', () => {
  const functions = Object.entries(createFakeMacos().macos.frameworks).filter(
    ([, value]) => value.symbolName,
  );

  const declaredNames = functions.map(([, { symbolName }]) => symbolName);

  expect(declaredNames).toEqual(functions.map(([name]) => name));
});

test('declares one parameter for each colon of a selector', () => {
  const mismatches = Object.entries(METHODS).filter(
    ([selector, types]) => selector.split(':').length !== types.length,
  );

  expect(mismatches).toEqual([]);
});

test.each(
  Object.entries({
    CGPoint: { x: 0, y: 8, sizeof: 16 },
    CGSize: { width: 0, height: 8, sizeof: 16 },
    CGRect: { origin: 0, size: 16, sizeof: 32 },
    CMTime: { value: 0, timescale: 8, flags: 12, epoch: 16, sizeof: 24 },
    BlockLiteral: { isa: 0, flags: 8, reserved: 12, invoke: 16, descriptor: 24, sizeof: 32 },
  }),
)('lays out %s as macOS does', (typeName, expectedLayout) => {
  expect(getLayout(typeName)).toEqual(expectedLayout);
});

test('keeps the process out of the Dock', () => {
  expect(createFakeMacos().heap.messages).toContainEqual(
    expect.objectContaining({ selector: 'setActivationPolicy:', values: [2] }),
  );
});

test('dispatches events until none is pending', () => {
  const events = [1n, 2n, null];
  const methods = { 'nextEventMatchingMask:untilDate:inMode:dequeue:': () => events.shift() };
  const { macos, heap } = createFakeMacos({ methods });

  processEvents(macos);

  const sent = heap.messages.filter(({ selector }) => selector === 'sendEvent:');
  expect(sent.map(({ values }) => values)).toEqual([[1n], [2n]]);
});

test('rejects when a completion handler is never called', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());

  const completion = createFakeMacos().macos.dispatch.waitForCompletion(vi.fn(), vi.fn());
  vi.runAllTimers();

  await expect(completion).rejects.toThrow('did not answer');
});
