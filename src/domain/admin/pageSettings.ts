/** The id of the JSON element in which the `admin` function passes `PageSettings` to a page. */
export const PAGE_SETTINGS_ELEMENT_ID = 'page-settings';

export interface PageSettings {
  /** The Firebase web API key, which is public. */
  apiKey: string;
  /** Append `/<function name>`. */
  functionsUrl: string;
  hasMediaStore: boolean;
}
