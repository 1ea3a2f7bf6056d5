export interface AppConfig {
  apiUrl: string;
  /** Set in an institution's own store build. */
  institutionCode: string | null;
}

export function parseReleaseConfig(apiUrl?: string, institutionCode?: string): AppConfig {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`PATHLOOM_API_URL must be an https:// URL in a release build, got "${apiUrl}"`);
  }
  return { apiUrl: apiUrl.replace(/\/$/, ''), institutionCode: institutionCode || null };
}
