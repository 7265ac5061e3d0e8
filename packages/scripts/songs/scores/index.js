import { acordeonConPrisa } from './acordeonConPrisa.js';
import { calleOcho } from './calleOcho.js';
import { campanaDeMedianoche } from './campanaDeMedianoche.js';
import { cartaSinSello } from './cartaSinSello.js';
import { cuatroDeMas } from './cuatroDeMas.js';
import { farolDelCallejon } from './farolDelCallejon.js';
import { luzDaVaranda } from './luzDaVaranda.js';
import { mareDeVeludo } from './mareDeVeludo.js';
import { seCalientaElSolar } from './seCalientaElSolar.js';
import { tamboraEnLaAcera } from './tamboraEnLaAcera.js';

export const ARTIST = 'Unocho Band';

export const SCORES = [
  calleOcho,
  campanaDeMedianoche,
  cuatroDeMas,
  cartaSinSello,
  tamboraEnLaAcera,
  acordeonConPrisa,
  mareDeVeludo,
  luzDaVaranda,
  seCalientaElSolar,
  farolDelCallejon,
];

/** The song that ships inside the app. */
export const BUNDLED_SCORE = calleOcho;
