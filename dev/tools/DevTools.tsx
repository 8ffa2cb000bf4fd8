import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { httpClient } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import {
  Badge,
  Card,
  Chip,
  ListCard,
  ListRow,
  SectionLabel,
  Text,
  Touchable,
} from "@/components/ui";
import { useStore } from "@/lib/store";
import { showErrorToast } from "@/lib/toast";
import { useServices } from "@/services/context";
import { endSession, sessionStore, startSession } from "@/session/sessionStore";
import { FLOATING_SHADOW } from "@/theme/constants";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { openPushMessage, pushTrayStore } from "../fakes/push";
import { useOutbox } from "./useOutbox";

const TEST_LOGINS = { Manager: "manager@example.com", Player: "player@example.com" };
const CLOCK_STEP_MINUTES = { "+2 hours": 120, "+1 day": 24 * 60, "+1 week": 7 * 24 * 60 };

function TestLogins(): ReactNode {
  const services = useServices();

  async function signInAs(identifier: string): Promise<void> {
    const { data } = await httpClient.post("/dev/sessions", { identifier });
    await endSession(services);
    await startSession(services, { token: data.token, userId: data.user.id });
  }

  return Object.entries(TEST_LOGINS).map(([label, identifier]) => (
    <Chip key={label} label={label} onPress={() => signInAs(identifier).catch(showErrorToast)} />
  ));
}

async function postAndRefetch(method: "post" | "put", url: string, data: object): Promise<void> {
  await httpClient.request({ method, url, data }).catch(showErrorToast);
  await queryClient.invalidateQueries();
}

function DevPanel({ onClose }: { onClose(): void }): ReactNode {
  const pushMessages = useStore(pushTrayStore);
  return (
    <Card className="mx-5 gap-2 self-stretch" style={FLOATING_SHADOW}>
      <SectionLabel label="Test logins" />
      <View className="flex-row flex-wrap gap-2">
        <TestLogins />
        <Chip
          label="End subscription"
          onPress={() => postAndRefetch("put", "/dev/subscription", { plan: null })}
        />
      </View>
      <SectionLabel label="Server clock" />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(CLOCK_STEP_MINUTES).map(([label, minutes]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => postAndRefetch("post", "/dev/clock", { minutes })}
          />
        ))}
      </View>
      <SectionLabel label={`Push messages · ${pushMessages.length}`} />
      {pushMessages.length > 0 && (
        <ScrollView className="max-h-64">
          <ListCard>
            {pushMessages.map((message) => (
              <ListRow
                key={message.data.notificationId}
                title={message.title}
                subtitle={message.body}
                onPress={() => {
                  onClose();
                  openPushMessage(message);
                }}
              />
            ))}
          </ListCard>
        </ScrollView>
      )}
    </Card>
  );
}

/** Test logins and the sign-in code while signed out; a small tab that opens a panel otherwise. */
export function DevTools({ isHidden = false }: { isHidden?: boolean }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const session = useStore(sessionStore);
  const pushCount = useStore(pushTrayStore).length;
  const latestCode = useOutbox();
  if (isHidden) {
    return null;
  }
  return (
    <View
      style={{
        position: "absolute",
        top: initialWindowMetrics?.insets.top ?? 0,
        start: 0,
        end: 0,
        pointerEvents: "box-none",
      }}
    >
      <ThemeProvider className={session ? "h-0 items-center" : "h-0 items-end pe-4"}>
        {session ? (
          <Touchable aria-label="Development tools" hitSlop={8} onPress={() => setIsOpen(!isOpen)}>
            <Text
              variant="tiny"
              weight="semibold"
              color="warning"
              className="rounded-b-lg bg-warningTint px-3"
            >
              {pushCount > 0 ? `Dev · ${pushCount}` : "Dev"}
            </Text>
          </Touchable>
        ) : (
          <View className="mt-3 items-end gap-1">
            <View className="flex-row gap-1.5">
              <TestLogins />
            </View>
            {latestCode && <Badge label={`Dev mailbox: ${latestCode}`} tone="warning" />}
          </View>
        )}
        {session && isOpen && <DevPanel onClose={() => setIsOpen(false)} />}
      </ThemeProvider>
    </View>
  );
}
