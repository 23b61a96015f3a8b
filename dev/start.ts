// `npm run dev`. Arguments are passed on to `expo start`.
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';

import { createDatabaseIfMissing, DATABASE_URL } from './database';
import { startFakeForecastSource } from './servers/fakeForecastSource';
import { SAMPLE_ATTRIBUTION } from './servers/sampleWeather';

const API_PORT = process.env.API_PORT ?? '8000';
const POETRY_RUN = ['-C', 'server', 'run'];
const EXPO_CLI = require.resolve('expo/bin/cli');

const children: ChildProcess[] = [];

function runServerCommand(command: readonly string[], env: NodeJS.ProcessEnv): void {
  const { status } = spawnSync('poetry', [...POETRY_RUN, ...command], { env, stdio: 'inherit' });
  if (status !== 0) {
    throw new Error(`"${command.join(' ')}" failed; check that "poetry -C server install" has run`);
  }
}

async function startServer(): Promise<void> {
  await createDatabaseIfMissing(DATABASE_URL).catch((error: Error) => {
    throw new Error(`PostgreSQL is unreachable at DATABASE_URL (${error.message})`);
  });

  const forecastSource = await startFakeForecastSource();
  const env = {
    ...process.env,
    DATABASE_URL,
    CORS_ORIGINS: '*',
    FORECAST_SOURCE_URL: `${forecastSource.url}/${process.env.FORECAST_SCENARIO ?? 'ok'}`,
    FORECAST_ATTRIBUTION: SAMPLE_ATTRIBUTION,
  };
  runServerCommand(['alembic', 'upgrade', 'head'], env);
  runServerCommand(['tillera-server', 'import-reference', 'data'], env);

  // The API listens on every interface, so that a phone on the same network reaches it.
  const api = [
    'uvicorn',
    '--factory',
    'tillera_server.app:create_app',
    '--host',
    '0.0.0.0',
    '--port',
    API_PORT,
  ];
  for (const command of [api, ['tillera-server', 'run-scheduler']]) {
    children.push(
      spawn('poetry', [...POETRY_RUN, ...command], {
        env,
        stdio: ['ignore', 'inherit', 'inherit'],
      }),
    );
  }
  console.log(`API: http://localhost:${API_PORT}/health`);
}

function stopProcesses(): void {
  children.forEach((child) => child.kill());
  process.exit();
}

function startExpo(): void {
  console.log('Phone: scan the QR code below with Expo Go, on the same network as this computer.');
  console.log(
    'Browser: press w, or open the localhost address below. Add ?projects=sample for a farm.',
  );
  // Expo gets the terminal, without which it prints no QR code.
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', 'dev', ...process.argv.slice(2)], {
    env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: API_PORT },
    stdio: 'inherit',
  });
  children.push(expo);
  // In a terminal Expo reads Ctrl-C as a key, and only its exit tells the others to stop.
  expo.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
    stopProcesses();
  });
}

process.on('SIGTERM', stopProcesses);
// The terminal sends SIGINT to the children too, and a second signal would interrupt their shutdown.
process.on('SIGINT', () => process.exit());

void startServer()
  .catch((error: Error) => console.warn(`${error.message}. The app runs on its bundled data.`))
  .then(startExpo);
