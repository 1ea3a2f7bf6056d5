import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import type { Connectivity } from '@/services/types';

/** One phone's connection: a loopback relay to the API that really drops traffic when offline. */
export interface NetworkLink extends Connectivity {
  url: string;
  setOnline(isOnline: boolean): void;
  /** Lets the next matching request reach the server, and resolves on dropping its response. */
  dropNextResponse(requestPattern: RegExp): Promise<void>;
  close(): void;
}

export async function openNetworkLink(serverUrl: string): Promise<NetworkLink> {
  const listeners = new Set<(isOnline: boolean) => void>();
  const sockets = new Set<Socket>();
  let isOnline = true;
  let responseLoss: { requestPattern: RegExp; onDrop(): void } | null = null;

  const relay = createServer(phoneSocket => {
    if (!isOnline) {
      phoneSocket.resetAndDestroy();
      return;
    }
    const serverSocket = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    phoneSocket.pipe(serverSocket).pipe(phoneSocket);
    phoneSocket.on('data', chunk => {
      if (responseLoss?.requestPattern.test(String(chunk))) {
        const { onDrop } = responseLoss;
        responseLoss = null;
        serverSocket.unpipe(phoneSocket).once('readable', () => {
          phoneSocket.resetAndDestroy();
          onDrop();
        });
      }
    });
    for (const socket of [phoneSocket, serverSocket]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => [phoneSocket, serverSocket].forEach(end => end.destroy()));
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function dropConnections(): void {
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      if (!isOnline) {
        dropConnections();
      }
      listeners.forEach(listener => listener(isOnline));
    },
    dropNextResponse: requestPattern =>
      new Promise(onDrop => {
        responseLoss = { requestPattern, onDrop };
      }),
    close() {
      relay.close();
      dropConnections();
    },
  };
}
