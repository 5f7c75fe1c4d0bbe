import type { Command, CommandError } from '../control/api';
import type { Platform } from '../platforms/platform';
import type { Session } from '../session/Session';
import type { Storage } from '../storage/openStorage';
import type { SessionList } from './SessionList';
import type { SessionStarter } from './SessionStarter';

export interface CommandTargets {
  platform: Platform;
  storage: Storage;
  sessions: SessionList;
  starter: SessionStarter;
  quit(): void;
}

type SessionCommand = Extract<Command, { sessionId: string }>;

function executeSessionCommand(
  command: SessionCommand,
  session: Session,
  { sessions, starter }: CommandTargets,
): CommandError | null {
  switch (command.type) {
    case 'answerPrompt':
      if (session.state.status.phase !== 'pairing') return null;
      session.answerPrompt(command.isAccepted);
      if (!command.isAccepted) sessions.dismiss(session);
      return null;
    case 'setMode':
      session.updateSettings({ mode: command.mode, displayId: command.displayId ?? null });
      return null;
    case 'disconnect':
    case 'dismissSession':
      sessions.dismiss(session);
      return null;
    case 'retrySession':
      return starter.retrySession(session);
  }
}

/** Resolves to null on success. Rejects only if the platform fails to open its settings. */
export async function executeCommand(
  command: Command,
  targets: CommandTargets,
): Promise<CommandError | null> {
  const { platform, storage, sessions, starter } = targets;
  if ('sessionId' in command) {
    const session = sessions.findById(command.sessionId);
    return session ? executeSessionCommand(command, session, targets) : 'session-not-found';
  }

  switch (command.type) {
    case 'connectTablet':
    case 'connectAddress': {
      const settings = { mode: command.mode, displayId: command.displayId ?? null };
      return command.type === 'connectTablet'
        ? starter.connectTablet(command.tabletId, settings)
        : starter.connectAddress(command.address, settings);
    }
    case 'updateTablet': {
      const { connectsAutomatically, ...sessionChanges } = command.changes;
      for (const session of sessions.listByFingerprint(command.fingerprint)) {
        session.updateSettings(sessionChanges);
      }
      await storage.trustedTablets.updateSettings(command.fingerprint, command.changes);
      return null;
    }
    case 'forgetTablet':
      for (const session of sessions.listByFingerprint(command.fingerprint)) {
        sessions.dismiss(session);
      }
      await storage.trustedTablets.forget(command.fingerprint);
      return null;
    case 'openSettings':
      await platform.openSettings(command.problem);
      return null;
    case 'updatePreferences':
      await storage.preferences.update((preferences) => ({ ...preferences, ...command.changes }));
      return null;
    case 'quit':
      targets.quit();
      return null;
  }
}
