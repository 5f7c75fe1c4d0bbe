import { fitSize } from './video';

const TABLET_SIZE = { width: 2360, height: 1640 };

describe('fitSize', () => {
  it('never enlarges', () => {
    expect(fitSize({ width: 1280, height: 800 }, TABLET_SIZE)).toEqual({
      width: 1280,
      height: 800,
    });
  });

  it('keeps the aspect ratio of a wide source', () => {
    expect(fitSize({ width: 5120, height: 1440 }, TABLET_SIZE)).toEqual({
      width: 2360,
      height: 664,
    });
  });

  it('rounds odd dimensions down to even ones', () => {
    expect(fitSize({ width: 1365, height: 767 }, TABLET_SIZE)).toEqual({
      width: 1364,
      height: 766,
    });
  });
});
