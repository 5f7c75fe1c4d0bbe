import type { Rectangle, Size } from '@outboard/protocol';

import type { Monitor, MonitorDefinition, Output, Randr } from '../displays/randr';

export interface FakeRandrOptions {
  /** The size of the screen and of its first output, "main", which has id 0. */
  size: Size;
  isHeadless?: boolean;
  /** These outputs have the ids from 1. */
  spareOutputCount?: number;
}

/** The RandR state of a server, which derives a monitor from each output that has none. */
export class FakeRandr implements Randr {
  readonly claimedNames = new Set<string>();
  readonly modeNames = new Set<string>();
  readonly refusingOutputIds = new Set<number>();
  screenSize: Size;
  private readonly outputs: Output[];
  private definitions: MonitorDefinition[] = [];

  constructor({ size, isHeadless = false, spareOutputCount = 0 }: FakeRandrOptions) {
    this.screenSize = size;
    this.outputs = [{ id: 0, bounds: { x: 0, y: 0, ...size }, isSpare: false, isHeadless }];
    for (let id = 1; id <= spareOutputCount; id++) {
      this.outputs.push({ id, isSpare: true, isHeadless: false });
    }
  }

  runExclusively(action: () => void): void {
    action();
  }

  listMonitors(): Monitor[] {
    const definedMonitors = this.definitions.map((definition) => ({
      ...definition,
      isAutomatic: false,
      bounds: definition.bounds ?? this.outputs[definition.outputIds[0]!]!.bounds!,
    }));
    const automaticMonitors = this.outputs
      .filter(({ id }) => !this.definitions.some(({ outputIds }) => outputIds.includes(id)))
      .flatMap(({ id, bounds }) =>
        bounds
          ? { name: 'main', isPrimary: false, isAutomatic: true, bounds, outputIds: [id] }
          : [],
      );
    return [...definedMonitors, ...automaticMonitors];
  }

  addMonitor(monitor: MonitorDefinition): void {
    if (this.definitions.some(({ name }) => name === monitor.name)) throw new Error('BadValue');
    this.definitions.push(monitor);
  }

  deleteMonitor(name: string): void {
    this.definitions = this.definitions.filter((definition) => definition.name !== name);
  }

  listOutputs(): Output[] {
    return structuredClone(this.outputs);
  }

  enableOutput(id: number, modeName: string, bounds: Rectangle): boolean {
    this.modeNames.add(modeName);
    if (this.refusingOutputIds.has(id)) return false;
    this.outputs[id] = { id, bounds, isSpare: false, isHeadless: false };
    return true;
  }

  disableOutput(id: number): void {
    this.outputs[id] = { id, isSpare: true, isHeadless: false };
  }

  deleteMode(_outputId: number, modeName: string): void {
    this.modeNames.delete(modeName);
  }

  getMaxScreenSize(): Size {
    return { width: 8192, height: 8192 };
  }

  setScreenSize(size: Size): void {
    this.screenSize = size;
  }

  setClaimed(name: string, isClaimed: boolean): void {
    if (isClaimed) this.claimedNames.add(name);
    else this.claimedNames.delete(name);
  }

  isClaimed(name: string): boolean {
    return this.claimedNames.has(name);
  }
}
