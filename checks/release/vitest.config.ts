import { defineConfig } from 'vitest/config';
import checks from '../vitest.config.ts';

export default defineConfig({ test: { ...checks.test, include: ['checks/release/*.test.ts'] } });
