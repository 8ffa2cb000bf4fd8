import i18next from "i18next";

/** Keeps a name that mixes scripts in its own order inside Hebrew or Arabic. */
export function isolateName(name: string): string {
  return i18next.dir() === "rtl" ? `\u2068${name}\u2069` : name;
}
