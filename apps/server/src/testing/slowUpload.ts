import { request } from 'node:http';
import type { TestUser } from './client';

export const END_OF_UPLOAD = Buffer.from('\r\n--B--\r\n');

/** An upload whose file the test writes bit by bit, after a first line that makes it a PDF. */
export function beginUpload({ url, tokens }: TestUser, headers = {}) {
  const upload = request(`${url}/materials`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${tokens.accessToken}`,
      'content-type': 'multipart/form-data; boundary=B',
      ...headers,
    },
  }).on('error', () => undefined);
  const part = (name: string) => `--B\r\nContent-Disposition: form-data; name="${name}"`;
  for (const [name, value] of Object.entries({ title: 'T', subject: 'S', groupIds: '[]' })) {
    upload.write(`${part(name)}\r\n\r\n${value}\r\n`);
  }
  upload.write(`${part('file')}; filename="a.pdf"\r\n\r\n%PDF-1.7\n`);
  return upload;
}
