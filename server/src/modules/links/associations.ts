import type { Config } from "../../config.ts";

const UUID_PATTERN = "????????-????-????-????-????????????";

/** Media and export addresses on the same host must keep opening in the browser. */
const APP_PATH_PATTERNS = ["/club/*", "/ranking", "/result/*", `/${UUID_PATTERN}/*`];

export function createAppleAssociation({ IOS_APP_ID }: Config): object {
  const components = APP_PATH_PATTERNS.map((pattern) => ({ "/": pattern }));
  return { applinks: { details: IOS_APP_ID ? [{ appIDs: [IOS_APP_ID], components }] : [] } };
}

export function createAndroidAssociation(config: Config): object[] {
  if (config.ANDROID_CERTIFICATE_FINGERPRINTS.length === 0) {
    return [];
  }
  const target = {
    namespace: "android_app",
    package_name: config.ANDROID_PACKAGE_NAME,
    sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
  return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
}
