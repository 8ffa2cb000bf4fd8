import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Header, Screen, ScrollBody, SegmentedControl } from "@/components/ui";
import { ThemeProvider } from "@/theme/ThemeProvider";
import type { ClubForm } from "../useClubForm";
import { DetailFields } from "./DetailFields";
import { LookFields } from "./LookFields";

type Props = { title: string; clubForm: ClubForm; isCurrencyFixed?: boolean; footer: ReactNode };

/** The layout of Create club and Club settings. It and its sheets take the unsaved colors. */
export function ClubFormScreen({
  title,
  clubForm,
  isCurrencyFixed = false,
  footer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { form, control, section, setSection } = clubForm;
  const [primaryColor, accentColor] = useWatch({ control, name: ["primaryColor", "accentColor"] });
  return (
    <ThemeProvider brand={{ primaryColor, accentColor }}>
      <BottomSheetModalProvider>
        <Screen
          header={
            <Header title={title}>
              <SegmentedControl
                surface="header"
                options={[
                  { value: "look", label: t("clubs.form.look") },
                  { value: "details", label: t("clubs.form.details") },
                ]}
                value={section}
                onChange={setSection}
              />
            </Header>
          }
          footer={footer}
        >
          <ScrollBody key={section}>
            {section === "look" ? (
              <LookFields form={form} />
            ) : (
              <DetailFields control={control} isCurrencyFixed={isCurrencyFixed} />
            )}
          </ScrollBody>
        </Screen>
      </BottomSheetModalProvider>
    </ThemeProvider>
  );
}
