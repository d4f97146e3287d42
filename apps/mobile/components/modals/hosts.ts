import { useEffect, useState } from 'react';

interface Hosts<Request> {
  show(request: Request): void;
  /** Takes down what any host shows. */
  clear(): void;
  /** Makes the caller a host. Returns what it should show, and a way to clear it. */
  useRequest(): [Request | undefined, () => void];
}

/** Lets plain code open a modal. The host that was mounted last, and so is on top, shows it. */
export function createHosts<Request>(): Hosts<Request> {
  const hosts: ((request: Request | undefined) => void)[] = [];
  return {
    show: (request) => hosts.at(-1)?.(request),
    clear: () => hosts.forEach((host) => host(undefined)),
    useRequest() {
      const [request, setRequest] = useState<Request>();
      useEffect(() => {
        hosts.push(setRequest);
        return () => void hosts.splice(hosts.indexOf(setRequest), 1);
      }, []);
      return [request, () => setRequest(undefined)];
    },
  };
}
