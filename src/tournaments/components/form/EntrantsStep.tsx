import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MemberPickerSheet } from "@/components/MemberPickerSheet";
import {
  Avatar,
  Button,
  Chip,
  EmptyState,
  Icon,
  ListCard,
  Text,
  Touchable,
  useSheet,
} from "@/components/ui";
import { formatLevel } from "@/lib/text";
import {
  addPartner,
  balancePairs,
  removePlayer,
  shufflePairs,
  togglePlayer,
  type Entrants,
} from "../../entrants";
import type { Player } from "../../types";

function PlayerRow({ player, onRemove }: { player: Player; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar player={player} size={32} />
      <Text variant="small" weight="medium" numberOfLines={1} className="flex-1">
        {player.name}
      </Text>
      <Text variant="caption" color="muted" isNumeric>
        {formatLevel(player.level)}
      </Text>
      <Touchable
        aria-label={t("tournaments.form.removePlayer", { name: player.name })}
        onPress={onRemove}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon name="close-circle-outline" size={22} color="muted" />
      </Touchable>
    </View>
  );
}

function PartnerSlot({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} className="min-h-11 flex-row items-center gap-2.5">
      <View className="h-8 w-8 items-center justify-center rounded-full border border-dashed border-link">
        <Icon name="add" size={18} color="link" />
      </View>
      <Text variant="small" weight="medium" color="link">
        {t("tournaments.form.addPartner")}
      </Text>
    </Touchable>
  );
}

type Props = {
  value: Entrants;
  entrantSize: number;
  onChange(value: Entrants): void;
};

export function EntrantsStep({ value: entrants, entrantSize, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const playerSheet = useSheet();
  const [unpairedPlayer, setUnpairedPlayer] = useState<Player>();
  const userIds = entrants.flat().map(({ userId }) => userId);
  const hasPairs = entrantSize === 2;
  const addAction = {
    label: t("tournaments.form.addPlayers"),
    icon: "person-add-outline",
    onPress: playerSheet.open,
  } as const;
  return (
    <>
      {entrants.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t("tournaments.form.noEntrantsTitle")}
          message={
            hasPairs ? t("tournaments.form.noPairsMessage") : t("tournaments.form.noPlayersMessage")
          }
          action={addAction}
        />
      ) : (
        <>
          <View className="flex-row items-center gap-3">
            <Text variant="heading" className="flex-1">
              {t(hasPairs ? "tournaments.pairCount" : "tournaments.playerCount", {
                count: entrants.length,
              })}
            </Text>
            <Button {...addAction} variant="secondary" size="small" className="max-w-[65%]" />
          </View>
          <ListCard>
            {entrants.map((players, index) => (
              <View key={index} className="flex-row items-center gap-2 py-1 pe-1 ps-3">
                <Text
                  variant="caption"
                  weight="semibold"
                  color="muted"
                  align="center"
                  isNumeric
                  className="min-w-5"
                >
                  {index + 1}
                </Text>
                <View className="flex-1">
                  {players.map((player) => (
                    <PlayerRow
                      key={player.userId}
                      player={player}
                      onRemove={() => onChange(removePlayer(entrants, player.userId))}
                    />
                  ))}
                  {players.length < entrantSize && (
                    <PartnerSlot onPress={() => setUnpairedPlayer(players[0])} />
                  )}
                </View>
              </View>
            ))}
          </ListCard>
        </>
      )}
      {hasPairs && entrants.length > 1 && (
        <View className="flex-row flex-wrap gap-2">
          <Chip
            icon="scale-outline"
            label={t("tournaments.form.balancePairs")}
            onPress={() => onChange(balancePairs(entrants))}
          />
          <Chip
            icon="shuffle"
            label={t("tournaments.form.shufflePairs")}
            onPress={() => onChange(shufflePairs(entrants))}
          />
        </View>
      )}
      <MemberPickerSheet
        {...playerSheet.props}
        title={t("tournaments.form.addPlayers")}
        selectedIds={userIds}
        onSelect={(member) => onChange(togglePlayer(entrants, member, entrantSize))}
      />
      <MemberPickerSheet
        isOpen={unpairedPlayer !== undefined}
        onClose={() => setUnpairedPlayer(undefined)}
        title={t("tournaments.form.addPartner")}
        excludedIds={unpairedPlayer && [unpairedPlayer.userId]}
        onSelect={(member) =>
          unpairedPlayer && onChange(addPartner(entrants, unpairedPlayer, member))
        }
      />
    </>
  );
}
