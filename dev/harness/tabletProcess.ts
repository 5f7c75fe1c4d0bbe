import type { SessionState } from '@/domain/session/session';
import type { StatsSample } from '@/domain/stats/stats';

import type { TabletCommand } from '../headless/commands';
import type { OutputLine, StateLine } from '../headless/output';
import { type LaunchOptions, ScriptProcess } from './ScriptProcess';

/** The headless tablet as a child process. */
export class TabletProcess extends ScriptProcess {
  /** The index in `stateLines` after the line that the last wait matched. */
  private nextStateIndex = 0;

  get lines(): OutputLine[] {
    return this.stdout
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  }

  get stateLines(): StateLine[] {
    return this.lines.filter((line) => 'state' in line);
  }

  get statsSamples(): StatsSample[] {
    return this.lines.flatMap((line) => ('stats' in line ? line.stats : []));
  }

  get port(): number {
    return this.stateLines[0]?.port ?? 0;
  }

  /** Resolves to the first matching state line after the one that the previous call returned. */
  async waitForState(state: SessionState, fields: Partial<StateLine> = {}): Promise<StateLine> {
    const expectedFields = Object.entries({ ...fields, state }) as [keyof StateLine, unknown][];
    const findLine = (): StateLine | undefined => {
      const lines = this.stateLines;
      const index = lines.findIndex(
        (line, lineIndex) =>
          lineIndex >= this.nextStateIndex &&
          expectedFields.every(([key, value]) => line[key] === value),
      );
      if (index >= 0) this.nextStateIndex = index + 1;
      return lines[index];
    };
    return this.waitFor(findLine, JSON.stringify({ state, ...fields }));
  }

  sendCommands(...commands: TabletCommand[]): void {
    for (const command of commands) this.writeLine(JSON.stringify(command));
  }

  /** Moves to a normalised position and clicks there. */
  sendTap(x: number, y: number): void {
    this.sendCommands(
      { type: 'pointerMove', x, y },
      { type: 'pointerButton', button: 'left', isPressed: true },
      { type: 'pointerButton', button: 'left', isPressed: false },
    );
  }
}

/** Resolves once the tablet listens: on a free port, unless `args` has `--port`. */
export async function startTabletProcess(
  args: string[],
  options: LaunchOptions = {},
): Promise<TabletProcess> {
  const tablet = new TabletProcess('tablet', ['--port', '0', ...args], options);
  await tablet.waitForState('idle');
  return tablet;
}
