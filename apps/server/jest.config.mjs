/** @type {import('jest').Config} */
export default {
  testEnvironment: 'node',
  roots: ['src', 'dev', 'scripts', 'test'],
  testTimeout: 60_000,
  // Each worker opens database connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
  transform: {
    '\\.[jt]s$': [
      'ts-jest',
      {
        tsconfig: {
          allowJs: true,
          module: 'commonjs',
          moduleResolution: 'node10',
          target: 'ES2023',
          esModuleInterop: true,
          isolatedModules: true,
        },
      },
    ],
  },
  // jose is published only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
};
