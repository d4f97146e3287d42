import { defineConfig } from 'vitest/config';
import checks from '../vitest.config';

export default defineConfig({ test: { ...checks.test, include: ['checks/release/*.test.ts'] } });
