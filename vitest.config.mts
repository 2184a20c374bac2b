import { defineConfig } from 'vitest/config';

// Far from Rome, so that code which leans on the server's own zone fails.
process.env.TZ = 'Pacific/Auckland';
process.env.PGOPTIONS = '-c timezone=America/Los_Angeles';

const project = (name: string, folder: string, backend?: string) => ({
  extends: true as const,
  test: { name, include: [`test/${folder}/*.test.ts`], provide: { backend } },
});

export default defineConfig({
  test: {
    setupFiles: ['test/support/seeded.ts'],
    globalSetup: ['test/support/build-server.ts'],
    testTimeout: 90_000,
    hookTimeout: 90_000,
    // Each file has its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      project('rules', 'rules'),
      project('api on PostgreSQL', 'api', 'postgres'),
      project('api on the stand-in', 'api', 'stand-in'),
      project('postgres', 'postgres', 'postgres'),
      project('release', 'release'),
    ],
  },
});
