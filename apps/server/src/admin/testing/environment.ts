import type { Settings } from '../../settings';

/** The variables that name a school's database and files. */
export function envOf({
  dataDir,
  databaseUrl,
  s3,
}: Pick<Settings, 'dataDir' | 'databaseUrl' | 's3'>) {
  return {
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    S3_ENDPOINT: s3?.endpoint,
    S3_BUCKET: s3?.bucket,
    S3_ACCESS_KEY_ID: s3?.accessKeyId,
    S3_SECRET_ACCESS_KEY: s3?.secretAccessKey,
  };
}
