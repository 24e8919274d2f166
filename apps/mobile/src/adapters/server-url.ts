import { type TurboModule, TurboModuleRegistry } from 'react-native';

const DEV_SERVER_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

interface BuildSettings {
  /** The value of `EXPO_PUBLIC_SERVER_URL` when the bundle was built. */
  configuredUrl: string | undefined;
  bundleUrl: string;
  isDevelopmentBuild: boolean;
}

/** Returns the address of the running bundle: a Metro URL, or a local path for an embedded bundle. */
export function getBundleUrl(): string {
  return TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants().scriptURL;
}

export function resolveServerUrl({ configuredUrl, bundleUrl, isDevelopmentBuild }: BuildSettings): string {
  if (!isDevelopmentBuild && !configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https:// in a release build, got "${configuredUrl ?? ''}"`);
  }
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');
  if (!bundleUrl.startsWith('http')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL is not set, and bundleUrl "${bundleUrl}" is not a Metro address`);
  }
  return `http://${new URL(bundleUrl).hostname}:${DEV_SERVER_PORT}`;
}
