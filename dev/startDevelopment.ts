import concurrently from 'concurrently';
import path from 'node:path';
import {
  areServerPackagesInstalled,
  MISSING_SERVER_PACKAGES_MESSAGE,
  REPOSITORY_ROOT,
  SERVER_DIRECTORY,
} from './serverPackages';

const HOST = '127.0.0.1';
const apiPort = Number(process.env.API_PORT || 3000);
const metroPort = Number(process.env.METRO_PORT || 8081);

if (!areServerPackagesInstalled()) {
  console.error(MISSING_SERVER_PACKAGES_MESSAGE);
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent dev',
      cwd: SERVER_DIRECTORY,
      env: { API_PORT: apiPort },
    },
    {
      name: 'metro',
      command: `npm run --silent start -- --host ${HOST} --port ${metroPort} --no-interactive`,
      cwd: path.join(REPOSITORY_ROOT, 'apps/mobile'),
    },
    {
      name: 'preview',
      command: 'vite --config dev/preview/vite.config.mts',
      cwd: REPOSITORY_ROOT,
      env: { VITE_API_URL: `http://${HOST}:${apiPort}` },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'], padPrefix: true },
);

result.catch(() => {
  process.exitCode = 1;
});
