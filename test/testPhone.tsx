import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, TextInput } from 'react-native';

import { App } from '@/App';
import { createRuntime, type Runtime } from '@/services/runtime';
import type { NativeViews } from '@/services/types';
import type { TestAccount } from '@dev/testAccounts';

import { createFakeServices } from './fakeServices';
import { type NetworkLink, openNetworkLink } from './networkLink';
import { TestServer } from './server/testServer';

const nativeViews: NativeViews = {
  Gradient: () => null,
  // Type an ISO timestamp into it.
  DatePicker: ({ mode, onChange }) => (
    <TextInput aria-label={`Pick a ${mode}`} onChangeText={text => onChange(new Date(text))} />
  ),
};

const openLinks: NetworkLink[] = [];

afterEach(() => openLinks.splice(0).forEach(link => link.close()));

/** Starts one server for the tests of this file. They share its data. */
export function setUpTestServer(): TestServer {
  const server = new TestServer();
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}

/** The real App on fake hardware. Storage survives `restartApp`, and the clock follows the server's. */
export class TestPhone {
  readonly services = createFakeServices();
  /** How far the user has set this phone's clock from the true time. */
  clockErrorMs = 0;
  /** The code that is built into an institution's own store build. */
  institutionCode: string | null = null;
  runtime!: Runtime;
  private readonly appStateListeners = new Set<(state: AppStateStatus) => void>();

  constructor(
    private readonly server: TestServer,
    private readonly link: NetworkLink,
  ) {}

  async startApp(): Promise<void> {
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
    const startedAt = this.server.getCurrentTime();
    const clock = {
      getCurrentTime: () => this.server.getCurrentTime() + this.clockErrorMs,
      getMonotonicTime: () => this.server.getCurrentTime() - startedAt,
    };
    const config = { apiUrl: this.link.url, institutionCode: this.institutionCode };
    this.runtime = createRuntime(
      config,
      { ...this.services, clock, connectivity: this.link },
      nativeViews,
    );
    await renderAsync(<App runtime={this.runtime} />);
    await waitFor(() => expect(this.runtime.sessionStore.getState().isRestored).toBe(true));
  }

  async killApp(): Promise<void> {
    await screen.unmountAsync();
  }

  async restartApp(): Promise<void> {
    await this.killApp();
    await this.startApp();
  }

  /** Signs in through the real login routes, without the sign-in screens. */
  async signIn(account: TestAccount): Promise<void> {
    const login = await this.server.logIn(account);
    await act(() => this.runtime.sessionManager.startSession(login));
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await act(async () => this.link.setOnline(isOnline));
  }

  dropNextResponse(requestPattern: RegExp): Promise<void> {
    return this.link.dropNextResponse(requestPattern);
  }

  async setAppState(state: AppStateStatus): Promise<void> {
    await act(async () => this.appStateListeners.forEach(listener => listener(state)));
  }
}

/** Starts a freshly installed app, signed in as `account` if one is given. */
export async function launchApp(server: TestServer, account?: TestAccount): Promise<TestPhone> {
  const link = await openNetworkLink(server.url);
  openLinks.push(link);
  const phone = new TestPhone(server, link);
  await phone.startApp();
  if (account) {
    await phone.signIn(account);
  }
  return phone;
}
