// Some of the server's tests run the built command.
export { buildServer as setup } from '../scripts/lib/server.mjs';
