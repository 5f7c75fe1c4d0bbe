import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import open from 'open';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';

import { FileStore } from '../storage/FileStore';
import { STATE_PATH } from './api';

const INSTANCE_KEY = 'running-instance';
const LAUNCH_FILE_NAME = 'open-page.html';
const RESPONSE_TIMEOUT_MS = 5_000;
/** A first launch builds the page before it has a URL. */
const STARTUP_TIMEOUT_MS = 30_000;
const STARTUP_POLL_INTERVAL_MS = 100;

const instanceSchema = z.object({ processId: z.int().positive(), url: z.url().nullable() });

async function isTokenAccepted(pageUrl: string): Promise<boolean> {
  const { origin, hash } = new URL(pageUrl);
  const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
  const response = await fetch(`${origin}${STATE_PATH}?${hash.slice(1)}`, { signal }).catch(
    () => null,
  );
  await response?.body?.cancel();
  return response?.ok ?? false;
}

/** The files through which a launch finds, and opens, the page of the running companion. */
export class RunningInstance {
  private readonly store: FileStore;
  private readonly launchFilePath: string;

  constructor(dataDirectory: string) {
    this.store = new FileStore(dataDirectory);
    this.launchFilePath = join(dataDirectory, LAUNCH_FILE_NAME);
  }

  /** Resolves to null if no companion runs, including when one crashed and left its files. */
  async findUrl(): Promise<string | null> {
    const deadlineMs = performance.now() + STARTUP_TIMEOUT_MS;
    let instance = await this.readInstance();
    while (instance?.url === null && performance.now() < deadlineMs) {
      await new Promise((resolve) => setTimeout(resolve, STARTUP_POLL_INTERVAL_MS));
      instance = await this.readInstance();
    }
    return instance?.url && (await isTokenAccepted(instance.url)) ? instance.url : null;
  }

  /** Makes another launch wait for `register`, instead of starting a second companion. */
  async registerStartup(): Promise<void> {
    await this.store.setItem(INSTANCE_KEY, JSON.stringify({ processId: process.pid, url: null }));
  }

  async register(url: string): Promise<void> {
    await this.store.setItem(INSTANCE_KEY, JSON.stringify({ processId: process.pid, url }));
    const html = `<!doctype html><meta http-equiv="refresh" content="0; url=${url}"><title>Outboard</title><a href="${url}">Open Outboard</a>`;
    await writeFileAtomic(this.launchFilePath, html, { mode: 0o600 });
  }

  /** Opens a private file that redirects to the page: every user can read a command line. */
  async openPage(): Promise<void> {
    await open(this.launchFilePath);
  }

  async unregister(): Promise<void> {
    await rm(this.store.getPath(INSTANCE_KEY), { force: true });
    await rm(this.launchFilePath, { force: true });
  }

  /** Resolves to null unless the file is valid and names a running process of this user. */
  private async readInstance(): Promise<z.infer<typeof instanceSchema> | null> {
    try {
      const text = await this.store.getItem(INSTANCE_KEY);
      const instance = instanceSchema.parse(JSON.parse(text ?? ''));
      // Throws unless this user owns the process. After a crash, anyone could take its port.
      process.kill(instance.processId, 0);
      return instance;
    } catch {
      return null;
    }
  }
}
