import { getPictureBounds, normalizePoint } from './geometry';

describe('getPictureBounds', () => {
  it('puts bars above and below a picture that is wider than the view', () => {
    const bounds = getPictureBounds({ width: 2000, height: 1000 }, { width: 1000, height: 800 });
    expect(bounds).toEqual({ x: 0, y: 150, width: 1000, height: 500 });
  });

  it('puts bars beside a picture that is narrower than the view', () => {
    const bounds = getPictureBounds({ width: 800, height: 1600 }, { width: 1000, height: 800 });
    expect(bounds).toEqual({ x: 300, y: 0, width: 400, height: 800 });
  });

  it('fills the view with a half-size picture', () => {
    const bounds = getPictureBounds({ width: 500, height: 400 }, { width: 1000, height: 800 });
    expect(bounds).toEqual({ x: 0, y: 0, width: 1000, height: 800 });
  });
});

describe('normalizePoint', () => {
  const bounds = { x: 0, y: 150, width: 1000, height: 500 };

  it('measures from the picture, not from the view', () => {
    expect(normalizePoint({ x: 250, y: 275 }, bounds)).toEqual({ x: 0.25, y: 0.25 });
  });

  it('maps a point outside the picture to its nearest edge', () => {
    expect(normalizePoint({ x: 1200, y: 20 }, bounds)).toEqual({ x: 1, y: 0 });
  });
});
