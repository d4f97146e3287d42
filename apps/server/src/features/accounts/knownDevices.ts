import { randomBytes } from 'node:crypto';
import type { Row } from '../../db/schema';
import { DAY } from '../../time';
import { authCookie, type Exchange } from './transport';

// A class shares one address, so a pupil who guesses at a classmate's password would lock them out.
// A cookie lets a device show that it has signed in to the account, and gives it tries of its own.
// It holds the device's id, and then a tag for each account. Phones keep cookies as browsers do.
const COOKIE = 'known_device';
const LIFE_MS = 365 * DAY;
/** For a tablet that several classes use. */
const MAX_ACCOUNTS = 100;
const PART_LENGTH = 16;

type Account = Pick<Row<'users'>, 'passwordHash'>;

function heldParts({ request }: Exchange): string[] {
  return request.cookies[COOKIE]?.split('.') ?? [];
}

/** It does not reveal the account, and stops matching when the password changes. */
function tagOf({ signer }: Exchange, deviceId: string, { passwordHash }: Account): string {
  return signer.mac(`device ${deviceId} ${passwordHash}`).slice(0, PART_LENGTH);
}

/** The device's id, if it has signed in to this account before. */
export function knownDevice(exchange: Exchange, account: Account): string | undefined {
  const [deviceId = '', ...tags] = heldParts(exchange);
  return tags.includes(tagOf(exchange, deviceId, account)) ? deviceId : undefined;
}

export function rememberDevice(exchange: Exchange, account: Account): void {
  const [deviceId = randomBytes(PART_LENGTH / 2).toString('hex'), ...held] = heldParts(exchange);
  const tags = [...new Set([tagOf(exchange, deviceId, account), ...held])].slice(0, MAX_ACCOUNTS);
  const options = { ...authCookie(exchange), maxAge: LIFE_MS / 1000 };
  exchange.reply.setCookie(COOKIE, [deviceId, ...tags].join('.'), options);
}
