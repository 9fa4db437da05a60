import {
  type CallDetail,
  callDetailSchema,
  sessionDescriptionSchema,
} from '@domivo/domain';
import { z } from 'zod';
import type { AppDispatch } from '../store/createStore';
import type { ApiRequest } from './apiClient';

export interface CallClient {
  getCall(): Promise<CallDetail>;
  /** Exchanges a receive-only offer for its answer. */
  createPreview(offerSdp: string): Promise<string>;
  answerCall(answerSdp: string): Promise<unknown>;
  /** Tells the server that the call is on screen, so it is not forwarded. */
  presentCall(): Promise<unknown>;
  declineCall(): Promise<unknown>;
  hangUpCall(): Promise<unknown>;
}

/** Signalling bypasses RTK Query, which would persist its TURN credentials. */
export function createCallClient(
  dispatch: AppDispatch,
  callId: string,
): CallClient {
  const url = `/calls/${callId}`;
  let lastCommand: Promise<unknown> = Promise.resolve();

  function sendRequest<Response>(
    request: Omit<ApiRequest, 'responseSchema'> & {
      responseSchema: z.ZodType<Response>;
    },
  ): Promise<Response> {
    return dispatch(
      (_dispatch, _getState, apiClient) =>
        apiClient.sendRequest(request) as Promise<Response>,
    );
  }

  function postCommand(name: string, body: object = {}): Promise<unknown> {
    return sendRequest({
      method: 'POST',
      url: `${url}/${name}`,
      body,
      responseSchema: z.unknown(),
    });
  }

  /** These commands are sent in order, so a hang-up cannot overtake its answer. */
  function enqueueCommand(name: string, body?: object): Promise<unknown> {
    lastCommand = Promise.allSettled([lastCommand]).then(() =>
      postCommand(name, body),
    );
    return lastCommand;
  }

  return {
    getCall: () => sendRequest({ url, responseSchema: callDetailSchema }),
    async createPreview(offerSdp) {
      const { sdp } = await sendRequest({
        method: 'POST',
        url: `${url}/preview`,
        body: { sdp: offerSdp },
        responseSchema: sessionDescriptionSchema,
      });
      return sdp;
    },
    answerCall: sdp => enqueueCommand('answer', { sdp }),
    presentCall: () => postCommand('present'),
    declineCall: () => enqueueCommand('decline'),
    hangUpCall: () => enqueueCommand('hang-up'),
  };
}
