/** The addresses of one test run. Global setup passes them to the workers. */
export interface RunEnvironment {
  previewUrl: string;
  apiUrl: string;
  databaseUrl: string;
  mediaDirectory: string;
  /** Grows while the server runs. */
  serverLogPath: string;
}

export function setRunEnvironment(environment: RunEnvironment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getRunEnvironment(): RunEnvironment {
  if (!process.env.E2E_ENVIRONMENT) throw new Error('E2E_ENVIRONMENT is not set by global setup');
  return JSON.parse(process.env.E2E_ENVIRONMENT);
}
