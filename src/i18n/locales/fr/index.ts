import common from './common.json';
import display from './display.json';
import help from './help.json';
import home from './home.json';
import pairing from './pairing.json';
import sessionEnd from './sessionEnd.json';
import settings from './settings.json';

export const fr = { common, display, help, home, pairing, sessionEnd, settings };
