/** The parts of the phone, or of the browser, that `createServices` is handed. */
import { appState } from './appState';
import { clock } from './clock';
import { files } from './files';
import { network } from './network';
import { newId } from './newId';
import { notifier } from './notifier';
import { photos } from './photos';
import { storage } from './storage';
import { tokenStore } from './tokenStore';
import { transport } from './transport';

export const device = {
  appState,
  clock,
  files,
  network,
  newId,
  notifier,
  photos,
  random: Math.random,
  storage,
  tokenStore,
  transport,
};
