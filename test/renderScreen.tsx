import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { cleanup, render } from "@testing-library/react-native";
import nock from "nock";
import { TextInput } from "react-native";
import { httpClient } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import { ToastHost } from "@/components/ui";
import { ServicesContext } from "@/services/context";
import { AccountContext } from "@/session/account";
import { ClubContext } from "@/session/club";
import { ThemeProvider } from "@/theme/ThemeProvider";

const API_URL = "http://api.test";

httpClient.defaults.baseURL = API_URL;
httpClient.defaults.proxy = false;
nock.disableNetConnect();
queryClient.setDefaultOptions({
  queries: { retry: false, gcTime: Infinity },
  mutations: { networkMode: "always", gcTime: Infinity },
});

afterEach(() => {
  cleanup();
  nock.cleanAll();
  queryClient.clear();
  onlineManager.setOnline(true);
  jest.clearAllMocks();
});

// nock patches the HTTP module that all test files of a worker share.
afterAll(() => nock.restore());

/** `mockApi().get("/path").reply(200, body)`. */
export const mockApi = () => nock(API_URL);

export const USER = {
  id: "user-1",
  identifier: "dana@example.com",
  name: "Dana Amir",
  photoUrl: null,
  birthDate: "1990-05-14",
  level: 3.5,
  language: "en",
  hasProfile: true,
};

export const CLUB = {
  id: "club-1",
  name: "Riverside Padel",
  logoUrl: null,
  primaryColor: "#1747C4",
  accentColor: "#D9F43B",
  sport: "padel",
  courts: [
    { id: "court-1", name: "Court 1" },
    { id: "court-2", name: "Court 2" },
  ],
  timeZone: "Europe/Madrid",
  currency: "EUR",
  paymentLink: "https://pay.example.com/riverside",
  inviteCode: "H4RFAMUY",
  inviteUrl: "https://netcord.example.com/club/H4RFAMUY",
  memberCount: 40,
  role: "player",
  clubTime: "2027-01-11T10:00:00+01:00",
};

function createServices() {
  const createAsyncMock = (result?) => jest.fn(async () => result);
  return {
    apiUrl: API_URL,
    billing: {},
    push: {
      registerDevice: createAsyncMock("push-token"),
      onOpen: jest.fn(() => () => undefined),
      clearNotifications: createAsyncMock(),
      setOpenConversation: jest.fn(),
    },
    secureStorage: { setItem: createAsyncMock(), removeItem: createAsyncMock() },
    files: { shareTextFile: createAsyncMock(), deleteAllDurableCopies: createAsyncMock() },
    requestConfirmation: createAsyncMock(true),
    shareText: createAsyncMock(),
    openSettings: createAsyncMock(),
    applyDirection: createAsyncMock(),
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
  };
}

/** Renders `element` for a signed-in member. `router` from expo-router is a mock. */
export function renderScreen(element, overrides = {}) {
  const services = { ...createServices(), ...overrides.services };
  const club = { ...CLUB, ...overrides.club };
  const account = {
    user: USER,
    subscription: { plan: "player", active: true, expiresAt: "2027-02-11T10:00:00Z" },
    clubs: [club],
    joinRequests: [],
    publicUrl: "https://netcord.example.com",
    supportEmail: "support@example.com",
    ...overrides.account,
  };
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AccountContext value={account}>
          <ClubContext value={club}>
            <ThemeProvider brand={club}>
              {element}
              <ToastHost />
            </ThemeProvider>
          </ClubContext>
        </AccountContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { services };
}
