import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import {
  EmptyState,
  ListCard,
  ListRow,
  QueryContent,
  SelectField,
  Sheet,
  useSheet,
} from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { useClub, useDates } from "@/session";
import { useGameTitle } from "../hooks";

type Props = {
  value: Schemas["LinkedGame"] | null;
  onChange(game: Schemas["LinkedGame"] | null): void;
};

function GameOptions({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  const { formatDayAndTime } = useDates();
  const getGameTitle = useGameTitle();
  const query = useApiQuery("games", "/clubs/{clubId}/linkable-games", { params: { clubId } });
  return (
    <QueryContent query={query}>
      {({ items: games }) =>
        games.length === 0 ? (
          <EmptyState title={t("feed.noGamesTitle")} message={t("feed.noGamesMessage")} />
        ) : (
          <ListCard>
            <ListRow title={t("feed.noGame")} isSelected={!value} onPress={() => onChange(null)} />
            {games.map((game) => (
              <ListRow
                key={game.id}
                title={getGameTitle(game)}
                subtitle={joinWithDots(formatDayAndTime(game.startsAt), game.courtName)}
                isSelected={game.id === value?.id}
                onPress={() => onChange(game)}
              />
            ))}
          </ListCard>
        )
      }
    </QueryContent>
  );
}

export function GameField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const getGameTitle = useGameTitle();
  const sheet = useSheet();

  function selectGame(game: Props["value"]): void {
    onChange(game);
    sheet.close();
  }

  return (
    <>
      <SelectField
        label={t("feed.gameLabel")}
        icon="tennisball-outline"
        text={value ? getGameTitle(value) : undefined}
        placeholder={t("feed.linkGame")}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t("feed.linkGame")} isTall>
        <GameOptions value={value} onChange={selectGame} />
      </Sheet>
    </>
  );
}
