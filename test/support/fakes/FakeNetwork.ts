import { UnreachableError } from '@/services/errors';
import type { NetworkMonitor, Unsubscribe } from '@/services/system';
import type { RequestInterceptor } from '@/sync/interceptBackend';

import { FakeSignal } from './FakeSignal';

/** A function runs before the request is sent, and may delay it. If it throws, only it can send the request. */
export type Fault = 'lost_request' | 'lost_response' | ((sendRequest: () => Promise<unknown>) => unknown);

/** Intercepts the calls of the real backend adapters. */
export class FakeNetwork implements NetworkMonitor {
  /** Names of the requests that were sent. */
  readonly requestNames: string[] = [];
  private readonly connection = new FakeSignal();
  private readonly faults: { requestName: string; fault: Fault }[] = [];

  subscribe = (listener: (isConnected: boolean) => void): Unsubscribe => {
    listener(this.connection.value);
    return this.connection.subscribe(listener);
  };

  setConnected(isConnected: boolean): void {
    this.connection.setValue(isConnected);
  }

  /** Applies `fault` to the next request with `requestName`. */
  injectFault(requestName: string, fault: Fault): void {
    this.faults.push({ requestName, fault });
  }

  clearFaults(): void {
    this.faults.length = 0;
  }

  intercept: RequestInterceptor = async (requestName, sendRequest) => {
    if (!this.connection.value) throw new UnreachableError(`requestName (${requestName}) was sent offline`);
    const faultIndex = this.faults.findIndex((candidate) => candidate.requestName === requestName);
    const fault = faultIndex === -1 ? undefined : this.faults.splice(faultIndex, 1)[0]?.fault;
    if (fault === 'lost_request') throw new UnreachableError(`requestName (${requestName}) was lost`);
    if (typeof fault === 'function') await fault(sendRequest);
    this.requestNames.push(requestName);
    const response = await sendRequest();
    if (fault === 'lost_response')
      throw new UnreachableError(`The response to requestName (${requestName}) was lost`);
    return response;
  };
}
