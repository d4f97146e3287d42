/** A page may talk only to the server it came from, so another server means another site. */
export function visitServer(origin: string): void {
  location.assign(`${origin}/app/`);
}
