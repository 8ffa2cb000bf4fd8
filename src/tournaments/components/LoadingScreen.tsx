import type { ReactNode } from "react";
import { CardsSkeleton, Header, QueryContent, Screen, ScrollBody } from "@/components/ui";
import type { useTournament } from "../hooks";

type Props = { title: string; query: ReturnType<typeof useTournament> };

/** The skeleton, or the error with Retry, of a tournament that has not loaded. */
export function LoadingScreen({ title, query }: Props): ReactNode {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        <QueryContent query={query} skeleton={<CardsSkeleton />}>
          {() => null}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
