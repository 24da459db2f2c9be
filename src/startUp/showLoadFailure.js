import enCommon from '../locales/en/common.json';
import enErrors from '../locales/en/errors.json';
import { getDeviceLanguage } from '../locales/languages';
import mtCommon from '../locales/mt/common.json';
import mtErrors from '../locales/mt/errors.json';

const TEXTS_BY_LANGUAGE = {
  en: { message: enErrors.offline, retry: enCommon.retry },
  mt: { message: mtErrors.offline, retry: mtCommon.retry },
};

/** Fills a browser's page when the app's bundle cannot be fetched. Without that bundle, it has no components to use. */
export function showLoadFailure(error) {
  console.error(error);
  const { message, retry } = TEXTS_BY_LANGUAGE[getDeviceLanguage()];
  const paragraph = Object.assign(document.createElement('p'), { role: 'alert', textContent: message });
  const link = Object.assign(document.createElement('a'), { href: '', textContent: retry });
  const notice = document.createElement('main');
  // The z-index lifts it above the preloaded map, which is invisible but would take the click.
  notice.style.cssText =
    'z-index: 1; background: Canvas; margin: auto; padding: 24px; text-align: center; font: 600 17px/1.5 system-ui, sans-serif';
  link.style.color = 'inherit';
  notice.append(paragraph, link);
  document.getElementById('root').replaceChildren(notice);
}
