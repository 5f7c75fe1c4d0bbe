import { en as sharedEnglish } from '../../../src/text/en';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';

/** The English sentences that the terminal also prints are kept with the companion. */
export const resources = {
  en: { page: { ...en, ...sharedEnglish } },
  es: { page: es },
  fr: { page: fr },
  de: { page: de },
};
