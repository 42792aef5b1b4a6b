import { amaraAndHollis } from './amara-and-hollis';
import { harukaAndKenji } from './haruka-and-kenji';
import { inesAndOskar } from './ines-and-oskar';
import { kofiAndWren } from './kofi-and-wren';
import { leilaAndNoor } from './leila-and-noor';
import { marisolAndPriya } from './marisol-and-priya';
import { mateoAndInes } from './mateo-and-ines';
import { wrenAndTomas } from './wren-and-tomas';

export const correspondences = [
  amaraAndHollis,
  harukaAndKenji,
  inesAndOskar,
  kofiAndWren,
  leilaAndNoor,
  marisolAndPriya,
  mateoAndInes,
  wrenAndTomas,
];
