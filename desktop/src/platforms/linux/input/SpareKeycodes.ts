import type { InputBackend, Keymap } from './inputBackend';
import { NO_SYMBOL } from './keysyms';

/**
 * A client looks a keycode up when it handles the event, not when the event is sent. A keycode
 * therefore keeps its keysym for at least this long after its last event.
 */
export const REUSE_DELAY_MS = 500;

interface Binding {
  keysym: number;
  lastUseTimeMs: number;
}

/** Lends the keyboard's unused keycodes to keysyms that the layout lacks. */
export class SpareKeycodes {
  private readonly bindingsByKeycode = new Map<number, Binding>();

  constructor(
    private readonly backend: InputBackend,
    private readonly isPressed: (keycode: number) => boolean,
  ) {}

  get hasBindings(): boolean {
    return this.bindingsByKeycode.size > 0;
  }

  /** Whether waiting will free a keycode for `bindKeysym`. */
  get hasExpiringBinding(): boolean {
    return [...this.bindingsByKeycode.keys()].some((keycode) => !this.isPressed(keycode));
  }

  /** Maps a keycode to `keysym`, and updates `keymap`. Returns undefined when none is free yet. */
  bindKeysym(keysym: number, keymap: Keymap): number | undefined {
    this.forgetOverwrittenBindings(keymap);
    const keycode = keymap.unusedKeycodes.pop() ?? this.findReusableKeycode();
    if (keycode === undefined) return undefined;
    // With one keysym only, the server would derive a lowercase and an uppercase level.
    const keysyms = [keysym, keysym] as const;
    this.backend.mapKeycode(keycode, keysyms);
    keymap.keysymsByKeycode.set(keycode, keysyms);
    this.bindingsByKeycode.set(keycode, { keysym, lastUseTimeMs: performance.now() });
    return keycode;
  }

  /** Postpones the reuse of `keycode`, if it is a spare one. */
  recordUse(keycode: number): void {
    const binding = this.bindingsByKeycode.get(keycode);
    if (binding) binding.lastUseTimeMs = performance.now();
  }

  /** Unmaps every bound keycode that is not pressed. */
  restoreMapping(): void {
    if (!this.hasBindings) return;
    this.forgetOverwrittenBindings(this.backend.getKeymap());
    for (const keycode of this.bindingsByKeycode.keys()) {
      if (this.isPressed(keycode)) continue;
      this.backend.mapKeycode(keycode, [NO_SYMBOL, NO_SYMBOL]);
      this.bindingsByKeycode.delete(keycode);
    }
  }

  /** Loading another layout replaces the whole mapping. */
  private forgetOverwrittenBindings(keymap: Keymap): void {
    for (const [keycode, { keysym }] of this.bindingsByKeycode) {
      if (keymap.keysymsByKeycode.get(keycode)?.[0] !== keysym) {
        this.bindingsByKeycode.delete(keycode);
      }
    }
  }

  private findReusableKeycode(): number | undefined {
    const latestUseTimeMs = performance.now() - REUSE_DELAY_MS;
    return [...this.bindingsByKeycode]
      .filter(([keycode]) => !this.isPressed(keycode))
      .sort(([, first], [, second]) => first.lastUseTimeMs - second.lastUseTimeMs)
      .find(([, binding]) => binding.lastUseTimeMs <= latestUseTimeMs)?.[0];
  }
}
