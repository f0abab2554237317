import {defineString} from 'firebase-functions/params';
import {isHttpsUrl} from '../../src/domain/admin/link';
import {HttpError} from '../http/errors';

export interface WebSettings {
  apiKey: string;
  functionsUrl: string;
  /** Origins that the pages may call and load media from, besides the defaults. */
  additionalOrigins?: string[];
}

export interface WebPages {
  /** Holds the output of scripts/buildPages.ts. */
  directory: string;
  /** Called for each page request: a parameter has no value while the CLI loads the functions. */
  readSettings(): WebSettings;
}

/** Declares the deployment parameters of the web pages, and returns their reader. */
export function defineWebSettings(): () => WebSettings {
  const apiKey = defineString('WEB_API_KEY', {
    description: "The API key of the Firebase project's web app",
  });
  const functionsUrl = defineString('FUNCTIONS_URL', {
    description:
      'The base URL of the functions: https://<region>-<project id>.cloudfunctions.net',
  });

  return () => {
    const settings = {
      apiKey: apiKey.value().trim(),
      functionsUrl: functionsUrl.value().trim(),
    };
    if (!settings.apiKey) {
      throw new HttpError(503, `The parameter ${apiKey.name} is not set`);
    }
    if (!isHttpsUrl(settings.functionsUrl)) {
      throw new HttpError(
        503,
        `The parameter ${functionsUrl.name} is not set to an https URL`,
      );
    }
    return settings;
  };
}
