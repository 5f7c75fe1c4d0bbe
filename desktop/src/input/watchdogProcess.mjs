/**
 * Each line of standard input is a JSON array of the releases that the companion still owes. The
 * input ends however the companion does. This file is JavaScript, so that the waiting process
 * holds neither the TypeScript loader nor the platform's libraries.
 */
import { createInterface } from 'node:readline';

let releases = [];
for await (const line of createInterface({ input: process.stdin })) releases = JSON.parse(line);

if (releases.length > 0) {
  (await import('tsx/esm/api')).register();
  const { createPlatform } = await import('../platforms/createPlatform.ts');
  const platform = await createPlatform();
  for (const { type, button, key } of releases) {
    if (type === 'pointerButton') platform.input.setButton(button, false);
    else platform.input.setKey(key, false);
  }
  await platform.close();
}
