import { S3Client } from '@aws-sdk/client-s3';
import { MINUTE } from '../time';
import type { S3Settings } from './store';

// The warning is about later versions of the SDK, which a school can do nothing about.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

/** Nothing is left to the SDK's defaults, which call Amazon and the cloud metadata address. */
export function s3Client({ endpoint, accessKeyId, secretAccessKey, region }: S3Settings): S3Client {
  // A slow download keeps its connection for minutes, and must hold up no other.
  const agent = { maxSockets: Infinity };
  return new S3Client({
    // The SDK takes an empty endpoint for a missing one, so this throws first.
    endpoint: new URL(endpoint).href,
    credentials: async () => ({ accessKeyId, secretAccessKey }),
    region: region ?? 'us-east-1',
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many self-hosted stores lack Amazon's trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 3 * MINUTE,
      httpAgent: agent,
      httpsAgent: agent,
    },
  });
}
