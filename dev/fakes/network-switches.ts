import { delay } from 'es-toolkit';
import type { FetchFunction } from '@/utils/api/api-client';
import type { NetworkMonitor } from '@/utils/services';

export const SWITCH_LABELS = {
  offline: 'Offline',
  delay: 'Delay (20 s)',
  networkError: 'Network error',
  serverError: 'Answer 500',
  failDownloadMidway: 'Download fails midway',
};
export type SwitchName = keyof typeof SWITCH_LABELS;

/** Longer than the API client's timeouts. */
const DELAY_MS = 20_000;

export interface NetworkSwitches {
  setSwitch: (name: SwitchName, isOn: boolean) => void;
  /** The wrapped function, with the faults that are switched on. */
  sendRequest: FetchFunction;
  /** Reports the `offline` switch. */
  networkMonitor: NetworkMonitor;
}

async function cutBodyMidway(response: Response): Promise<Response> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const body = new ReadableStream<Uint8Array>({
    start: (controller) => controller.enqueue(bytes.slice(0, bytes.length / 2)),
    pull: (controller) => controller.error(new Error('The connection was lost midway')),
  });
  return new Response(body, { status: response.status, headers: response.headers });
}

/** Puts switchable faults in front of the real API in the preview, or the fake one in tests. */
export function createNetworkSwitches(sendRequest: FetchFunction): NetworkSwitches {
  const switchStates: Partial<Record<SwitchName, boolean>> = {};
  const listeners = new Set<(isOnline: boolean) => void>();

  return {
    setSwitch: (name, isOn) => {
      switchStates[name] = isOn;
      if (name === 'offline') listeners.forEach((listener) => listener(!isOn));
    },
    sendRequest: async (url, init) => {
      if (switchStates.offline || switchStates.networkError) throw new Error('Network request failed');
      if (switchStates.delay) await delay(DELAY_MS, { signal: init?.signal ?? undefined });
      if (switchStates.serverError) return new Response('Internal Server Error', { status: 500 });
      const response = await sendRequest(url, init);
      return switchStates.failDownloadMidway && url.includes('/documents/') ? cutBodyMidway(response) : response;
    },
    networkMonitor: {
      subscribe: (listener) => {
        listeners.add(listener);
        listener(!switchStates.offline);
        return () => listeners.delete(listener);
      },
    },
  };
}
