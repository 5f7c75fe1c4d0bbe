import { screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-svg';

import { advanceTime } from '@/testing/renderApp';

import { startDisplay } from './testing/startDisplay';

const SLOW_NETWORK = { frameAgeMs: 200 };

async function showStats(script = {}, durationMs = 2_000) {
  const display = await startDisplay({ settings: { statsDefault: true, maxFps: 30 }, ...script });
  await advanceTime(durationMs);
  return display;
}

describe('stats panel', () => {
  it('shows the resolution, the codec and the transport', async () => {
    await showStats();
    expect(screen.getByTestId('stats-panel')).toHaveTextContent(/2000 × 1600H\.265RTP/);
  });

  it('shows the figures of the latest second', async () => {
    await showStats({ captureDelayMs: 7, frameAgeMs: 21, frameByteCount: 5_000 });
    const labels = screen
      .getAllByLabelText(/: /)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
    expect(labels).toEqual([
      'Frame rate: 30 fps',
      'End-to-end delay: 21 ms',
      'Received / decoded: 30 / 30 fps',
      'Capture delay: 7 ms',
      'Bitrate: 1.2 Mbps',
      'Dropped frames: 0',
    ]);
  });

  it('shows no figure before the first sample', async () => {
    await showStats({}, 0);
    expect(screen.getByLabelText('Frame rate: – fps')).toBeOnTheScreen();
  });

  it('draws the last 30 seconds in both sparklines', async () => {
    await showStats({}, 35_000);
    const pointCounts = screen
      .UNSAFE_getAllByType(Polyline)
      .map(({ props }) => props.points.split(' ').length);
    expect(pointCounts).toEqual([30, 30]);
  });

  it('labels a still screen as still, not as slow', async () => {
    await showStats({ isStill: true });
    expect(screen.getByLabelText('Frame rate: Still screen')).toBeOnTheScreen();
  });

  it.each([
    ['network', SLOW_NETWORK],
    ['encoder', { captureDelayMs: 90, frameAgeMs: 100 }],
  ])('names the %s as the limit', async (bottleneck, script) => {
    await showStats(script, 4_000);
    expect(screen.getByText(new RegExp(`${bottleneck} is the limit`))).toBeOnTheScreen();
  });

  it('does not re-render the video surface', async () => {
    const { services } = await showStats({ mode: 'extend', ...SLOW_NETWORK }, 0);
    services.onSurfaceRender.mockClear();
    await advanceTime(5_000);
    expect(services.onSurfaceRender).not.toHaveBeenCalled();
  });
});

describe('"Weak connection"', () => {
  it('shows in Extend while the stream is limited', async () => {
    await showStats({ mode: 'extend', ...SLOW_NETWORK }, 4_000);
    expect(screen.getByText('Weak connection')).toBeOnTheScreen();
  });

  it('clears when the stream recovers', async () => {
    const { connection } = await showStats({ mode: 'extend', ...SLOW_NETWORK }, 4_000);
    connection.script.frameAgeMs = 14;
    await advanceTime(4_000);
    expect(screen.queryByText('Weak connection')).not.toBeOnTheScreen();
  });

  it('is hidden in Mirror', async () => {
    await showStats({ mode: 'mirror', ...SLOW_NETWORK }, 4_000);
    expect(screen.queryByText('Weak connection')).not.toBeOnTheScreen();
  });
});
