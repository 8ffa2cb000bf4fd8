import { router, type Href } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSignOut } from "@/auth";
import { EntryScreen, Wordmark } from "@/components/EntryScreen";
import {
  Button,
  Card,
  ClubLogo,
  IconButton,
  ListCard,
  ListRow,
  Section,
  Text,
  TextField,
} from "@/components/ui";
import { navigateBack } from "@/lib/navigation";
import { getFirstName, isolateName } from "@/lib/text";
import { useAccount } from "@/session";
import { usePurchasePlan } from "@/subscriptions";
import { parseJoinInput } from "../links";

function JoinCard(): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState("");
  const [error, setError] = useState<string>();

  function openInvite(): void {
    const path = parseJoinInput(input);
    setError(path ? undefined : t("join.inputInvalid"));
    if (path) {
      router.push(path as Href);
    }
  }

  return (
    <Card className="gap-3">
      <Text variant="heading">{t("join.joinTitle")}</Text>
      <TextField
        label={t("join.inputLabel")}
        icon="link-outline"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={input}
        onChangeText={setInput}
        onSubmitEditing={openInvite}
        error={error}
      />
      <Button label={t("join.findClub")} size="small" onPress={openInvite} />
    </Card>
  );
}

function CreateCard(): ReactNode {
  const { t } = useTranslation();
  const hasManagerPlan = useAccount().subscription?.plan === "manager";
  const purchase = usePurchasePlan();
  return (
    <Card className="gap-3">
      <Text variant="heading">{t("join.createTitle")}</Text>
      <Text variant="small" color="muted">
        {hasManagerPlan ? t("join.createMessage") : t("join.upgradeMessage")}
      </Text>
      <Button
        label={hasManagerPlan ? t("join.createClub") : t("join.upgrade")}
        icon={hasManagerPlan ? "add" : undefined}
        variant="secondary"
        size="small"
        requiresConnection={!hasManagerPlan}
        isLoading={purchase.isPending}
        onPress={() => (hasManagerPlan ? router.push("/create-club") : purchase.mutate("manager"))}
      />
    </Card>
  );
}

/** Join or create a club. */
export function StartScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, clubs, joinRequests } = useAccount();
  const signOut = useSignOut();
  const hasClub = clubs.length > 0;
  return (
    <EntryScreen
      hero={
        <>
          {hasClub ? (
            <IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />
          ) : (
            <Wordmark />
          )}
          <View className="gap-2">
            <Text role="heading" variant="hero" color="onHeader">
              {t("join.greeting", { name: getFirstName(user.name) })}
            </Text>
            <Text color="onHeaderMuted">{t("join.explanation")}</Text>
          </View>
        </>
      }
    >
      <JoinCard />
      <CreateCard />
      {joinRequests.length > 0 && (
        <Section label={t("join.requests")}>
          <ListCard>
            {joinRequests.map(({ club, status }) => (
              <ListRow
                key={club.id}
                title={isolateName(club.name)}
                subtitle={t(`join.${status}.title`)}
                start={<ClubLogo club={club} size={40} />}
                onPress={() => router.push(`/${club.id}`)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {!hasClub && (
        <ListCard>
          <ListRow icon="log-out-outline" title={t("auth.signOut")} onPress={signOut} />
          <ListRow
            icon="trash-outline"
            title={t("account.deleteAccount")}
            isDestructive
            onPress={() => router.push("/delete-account")}
          />
        </ListCard>
      )}
    </EntryScreen>
  );
}
