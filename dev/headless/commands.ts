import { createInterface } from 'node:readline';

import { inputMessageSchema } from '@outboard/protocol';
import { z } from 'zod';

import type { TabletStores } from '@/stores/types';

import type { FakeLifecycle } from '../fakes/FakeLifecycle';

const commandSchema = z.discriminatedUnion('type', [
  ...inputMessageSchema.options,
  z.object({ type: z.literal('resize'), width: z.int().positive(), height: z.int().positive() }),
  /** Presses Connect on the listed computer with this id. */
  z.object({ type: z.literal('connect'), computerId: z.string() }),
  z.object({ type: z.literal('disconnect') }),
  z.object({ type: z.literal('appState'), state: z.enum(['active', 'inactive', 'background']) }),
]);

export type TabletCommand = z.infer<typeof commandSchema>;

function runCommand(command: TabletCommand, stores: TabletStores, lifecycle: FakeLifecycle): void {
  const session = stores.session.getState();
  switch (command.type) {
    case 'resize':
      session.setScreenSize({ width: command.width, height: command.height });
      break;
    case 'connect': {
      const computer = stores.presence
        .getState()
        .computers.find(({ id }) => id === command.computerId);
      if (!computer) throw new Error(`computerId ${command.computerId} is not listed`);
      void session.connectToComputer(computer);
      break;
    }
    case 'disconnect':
      session.disconnect();
      break;
    case 'appState':
      lifecycle.setState(command.state);
      break;
    default:
      session.sendInput(command);
  }
}

/** Runs each JSON line of standard input. An invalid line is reported on standard error. */
export function readCommands(stores: TabletStores, lifecycle: FakeLifecycle): void {
  createInterface({ input: process.stdin }).on('line', (line) => {
    if (line.trim() === '') return;
    try {
      runCommand(commandSchema.parse(JSON.parse(line)), stores, lifecycle);
    } catch (error) {
      console.error(
        `Ignored an input line: ${error instanceof z.ZodError ? z.prettifyError(error) : error}`,
      );
    }
  });
}
