import { requestApi } from "@/api/client";
import { useApiForm, type ApiForm } from "@/api/useApiForm";
import { useLanguage, type Language } from "@/i18n/language";
import { useAccount } from "@/session";

export type ProfileValues = {
  name: string;
  birthDate: string;
  level: number;
  language: Language;
  /** `id` is absent for the stored photo. */
  photo: { id?: string; url: string } | null;
};

export function useProfileForm(onSaved?: () => void): ApiForm<ProfileValues> {
  const { user } = useAccount();
  const language = useLanguage();
  return useApiForm({
    defaultValues: {
      name: user.name,
      birthDate: user.birthDate ?? "",
      level: user.level,
      language,
      photo: user.photoUrl ? { url: user.photoUrl } : null,
    },
    mutationFn: ({ photo, ...profile }: ProfileValues) =>
      requestApi("put", "/me/profile", { body: { ...profile, photoMediaId: photo && photo.id } }),
    invalidates: ["account", "games", "ranking", "members", "players"],
    onSuccess: onSaved,
  });
}
