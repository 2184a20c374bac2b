import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270815, numRuns: 500 });
