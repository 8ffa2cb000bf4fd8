import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { CardsSkeleton, QueryContent, SegmentedControl } from "@/components/ui";
import { usePlayerProfile } from "../hooks";
import { PairRecordSection, ProfileOverview, RecentResultSection } from "./ProfileSections";

const LIST_NAMES = ["results", "opponent", "partner"] as const;
type ListName = (typeof LIST_NAMES)[number];

function SelectableLists({ profile }: { profile: Schemas["PlayerProfile"] }): ReactNode {
  const { t } = useTranslation();
  const [listName, setListName] = useState<ListName>("results");
  const listNames = LIST_NAMES.filter(
    (name) => name !== "partner" || profile.partners.items.length > 0,
  );
  return (
    <>
      <SegmentedControl
        options={listNames.map((value) => ({ value, label: t(`players.lists.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
      {listName === "results" ? (
        <RecentResultSection profile={profile} />
      ) : (
        <PairRecordSection profile={profile} relation={listName} />
      )}
    </>
  );
}

/** A player's profile with one list at a time, which leaves room for the rest of the Me tab. */
export function PlayerSummary({ userId }: { userId: string }): ReactNode {
  const query = usePlayerProfile(userId);
  return (
    <QueryContent query={query} skeleton={<CardsSkeleton cardCount={2} />}>
      {(profile) => (
        <>
          <ProfileOverview profile={profile} />
          {profile.rating !== null && <SelectableLists profile={profile} />}
        </>
      )}
    </QueryContent>
  );
}
