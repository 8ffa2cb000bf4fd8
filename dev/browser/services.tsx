import i18next from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";
import { copyText } from "@/lib/sharing";
import { showSuccessToast } from "@/lib/toast";
import type { Confirmation, DateTimeInputProps, DeviceServices } from "@/services/types";
import { directionStore } from "./BrowserFrame";
import { browserFileService } from "./files";

function createElement(tagName: string, properties: object): HTMLElement {
  return Object.assign(document.createElement(tagName), properties);
}

function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const dialog = document.createElement("dialog");
  const form = createElement("form", { method: "dialog" });
  form.append(
    createElement("button", { textContent: confirmation.cancelLabel }),
    createElement("button", { textContent: confirmation.confirmLabel, value: "confirmed" }),
  );
  dialog.role = "alertdialog";
  dialog.append(
    createElement("h2", { textContent: confirmation.title }),
    createElement("p", { textContent: confirmation.message }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === "confirmed");
    };
  });
}

/** A transparent browser input over the field. */
function BrowserDateTimeInput(props: DateTimeInputProps): ReactNode {
  return (
    <View>
      {props.children}
      <input
        type={props.mode}
        aria-label={props.label}
        value={props.value}
        min={props.minDate}
        max={props.maxDate}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && props.onChange(event.target.value)}
        style={{ position: "absolute", inset: 0, width: "100%", opacity: 0, cursor: "pointer" }}
      />
    </View>
  );
}

export const browserServices: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  files: browserFileService,
  requestConfirmation,
  shareText: copyText,
  openSettings: async () => showSuccessToast("A phone opens its system settings here"),
  async applyDirection(direction) {
    Object.assign(document.documentElement, { dir: direction, lang: i18next.language });
    directionStore.setValue(direction);
  },
  DateTimeInput: BrowserDateTimeInput,
};
