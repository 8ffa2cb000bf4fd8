import type { ComponentType, ReactNode } from "react";
import type { Schemas } from "@/api/types";

export type BillingService = {
  getPlans(): Promise<Schemas["PlanOffer"][]>;
  /** Resolves when the user is back in the app. The caller then reads the status again. */
  purchasePlan(plan: Schemas["Plan"]): Promise<"started" | "contact_support">;
  restorePurchase(): Promise<Schemas["Subscription"] | null>;
  getStatus(): Promise<Schemas["Subscription"] | null>;
};

export type PushPayload = {
  notificationId: string;
  kind: string;
  clubId: string;
  link: string;
  conversationId: string | null;
};

export type PushService = {
  /** Asks for permission and returns the device's push token, or null if it is denied. */
  registerDevice(): Promise<string | null>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onOpen(handler: (payload: PushPayload) => void): () => void;
  clearNotifications(conversationId: string): Promise<void>;
  /** Notifications of the open conversation are not presented. */
  setOpenConversation(conversationId: string | null): void;
};

export type LocalFile = { uri: string; name: string; mimeType: string };

export type FileService = {
  /** Copies a cache file to storage that survives a restart. */
  saveDurableCopy(file: LocalFile): Promise<LocalFile>;
  deleteDurableCopy(file: LocalFile): Promise<void>;
  deleteAllDurableCopies(): Promise<void>;
  createFormPart(file: LocalFile): Promise<Blob>;
  /** Opens the share sheet with a file that holds `content`. */
  shareTextFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
};

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

export type DateTimeInputProps = {
  mode: "date" | "time";
  label: string;
  /** `2027-01-12` or `19:00`; empty when nothing is chosen. */
  value: string;
  /** Where the picker opens while `value` is empty. */
  initialValue?: string;
  minDate?: string;
  maxDate?: string;
  onChange(value: string): void;
  /** The closed field. */
  children: ReactNode;
};

export type DeviceServices = {
  secureStorage: SecureStorage;
  files: FileService;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  shareText(text: string): Promise<void>;
  openSettings(): Promise<void>;
  /** May reload the app, so the caller stores its state first. */
  applyDirection(direction: "ltr" | "rtl"): Promise<void>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};

export type Services = DeviceServices & {
  apiUrl: string;
  billing: BillingService;
  push: PushService;
};
