import { buildServer } from '../../scripts/lib/server.mjs';
import { ensureWeb } from '../../scripts/lib/web.mjs';

/** Brings the web app and the server up to date with the sources. */
export default async function build(): Promise<void> {
  await ensureWeb();
  await buildServer();
}
