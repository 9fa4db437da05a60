import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 350, numRuns: 300 });
