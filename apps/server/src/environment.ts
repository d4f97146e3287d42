import { defaultSettings, type Settings } from './settings';

/** An empty variable counts as unset. */
export function settingsFrom(env: NodeJS.ProcessEnv): Settings {
  return {
    ...defaultSettings,
    host: env.HOST || defaultSettings.host,
    port: Number(env.PORT || defaultSettings.port),
    dataDir: env.DATA_DIR || defaultSettings.dataDir,
    webDir: env.WEB_DIR || defaultSettings.webDir,
    logLevel: env.LOG_LEVEL || defaultSettings.logLevel,
    databaseUrl: env.DATABASE_URL || undefined,
    tokenSecret: env.TOKEN_SECRET || undefined,
    teacherCode: env.TEACHER_CODE || undefined,
    trustProxy: env.TRUST_PROXY || undefined,
    ocrDir: env.OCR_DIR || undefined,
  };
}
