const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

/** Jest's global set-up. Its workers inherit the server's address, and jest-stop-server.cjs ends it. */
module.exports = async function startServer() {
  const child = spawn(process.execPath, [require.resolve('./server-main.ts')], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface(child.stdout);

  const [firstLine] = await Promise.race([once(lines, 'line'), exited]);
  const url = /^Listening on (.+)/.exec(firstLine)?.[1];
  if (!url) throw new Error('The server for the acceptance checks did not start.');
  lines.on('line', console.log);

  process.env.TEST_SERVER_URL = url;
  globalThis.stopServer = async () => {
    child.kill();
    await exited;
  };
};
