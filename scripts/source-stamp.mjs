import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Names at the root that cannot change the bundle. Anything new counts until it is listed here. */
const NOT_SOURCE =
  /^(\..*|node_modules|dist|dist-phone|android|ios|bin|docs|bench|e2e|__tests__|test-results|expo-env\.d\.ts|.*\.(md|tgz))$/;

/** A hash of the names and contents of everything that the app is built from. */
export function sourceStamp() {
  const hash = createHash('sha256');
  const add = (path) => {
    if (statSync(path).isFile()) hash.update(`\0${path}\0`).update(readFileSync(path));
    else for (const name of readdirSync(path).sort()) add(join(path, name));
  };
  for (const name of readdirSync('.').sort()) if (!NOT_SOURCE.test(name)) add(name);
  return hash.digest('hex');
}
