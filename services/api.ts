import { createApiClient, type ApiClient } from './api-client';
import { connectionState, noticeIfSlow } from './connection';
import { dropTokens, reloadTokens, serverClock, sessionState, storeSignIn } from './session';

const client = createApiClient({
  serverUrl: () => sessionState.getState().serverUrl,
  tokens: {
    current: () => sessionState.getState().tokens,
    reload: reloadTokens,
    renewed: storeSignIn,
    lapsed: dropTokens,
  },
  onAnswer({ serverTime, sentAt, signedIn }) {
    serverClock.observe(serverTime, sentAt, Date.now());
    connectionState.setState({ isOnline: true, ...(signedIn && { lastContactAt: serverTime }) });
  },
  onUnreachable: () => connectionState.setState({ isOnline: false }),
});

export const refreshTokens = client.refresh;

export const callApi: ApiClient['call'] = (endpoint, input, options) => {
  const answer = client.call(endpoint, input, options);
  // A read with a time limit of its own is not judged by the usual one.
  return endpoint.method === 'GET' && !options?.timeoutMs ? noticeIfSlow(answer) : answer;
};
