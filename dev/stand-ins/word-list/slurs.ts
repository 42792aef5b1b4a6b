// Offensive by necessity: these are the words that the filter refuses.

export function splitWords(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}

const slursByGroup = {
  race: `
    nigger nigga niggah nigguh niglet nignog sandnigger coon darkie darky jigaboo jiggaboo
    pickaninny golliwog wog sambo spearchucker junglebunny porchmonkey tarbaby kaffir negroid
    chink chinky chinaman chinamen chingchong gook jap slanteye zipperhead coolie honky honkey
    whitey wigger halfbreed`,
  ethnicity: `
    spic spick spik wetback beaner greaseball wop dago polack paki pajeet currymuncher dothead
    redskin injun squaw abo abbo boong gyppo gippo pikey kraut`,
  religion: `
    kike kyke yid heeb hymie sheeny jewboy christkiller raghead towelhead cameljockey muzzie
    mudslime goatfucker taig`,
  sexualOrientation: `
    faggot fagot faggit fag faggy dyke bulldyke lesbo lezzer homo poofter battyboy fudgepacker
    shirtlifter carpetmuncher rugmuncher sodomite`,
  genderIdentity: 'tranny trannie shemale troon',
  disability: 'retard retarded tard fucktard spaz spazz spastic mongoloid windowlicker midget',
};

const slurs = Object.values(slursByGroup).flatMap(splitWords);

/** Slurs that are also written as two words. Others, such as "wet back", are innocent when split. */
export const twoWordSlurs = [
  'batty boy',
  'camel jockey',
  'carpet muncher',
  'ching chong',
  'christ killer',
  'curry muncher',
  'fudge packer',
  'goat fucker',
  'jew boy',
  'jungle bunny',
  'nig ger',
  'nig nog',
  'porch monkey',
  'rag head',
  'rug muncher',
  'shirt lifter',
  'slant eye',
  'towel head',
  'window licker',
];

/** A slur that has an innocent homonym passes when its sentence holds one of these words. */
export const innocentCuesBySlur: Record<string, string> = {
  abo: 'blood group type finland turku ein das mein',
  chink: `armour armor light sunlight daylight moonlight curtain shutter fence
    cloud log coin teacup gap`,
  coolie: 'hat',
  coon: 'maine cat kitten hound raccoon rapids',
  dyke: `van offa devil sea wall stone drystone river canal ditch flood water marsh fen field polder
    dutch holland netherlands windmill along path sheep basalt`,
  fag: 'ash packet smoke smoked smoking cigarette lit lighter',
  faggot: 'peas gravy mash pork butcher wood firewood stick twig kindling',
  fagot: 'bassoon orchestra el un wood firewood stick twig',
  gook: 'gobbledy sticky',
  homo: 'sapiens erectus habilis naledi neanderthalensis floresiensis ludens deus ecce genus milk',
  honky: 'tonk',
  kaffir: 'lime lily leaf leaves plum',
  kraut: 'cabbage sausage bratwurst jar ferment fermented rock und',
  midget: 'mg submarine gem',
  redskin: 'potato potatoes peanut apple onion',
  retard: 'growth dough proof fridge fire flame spread ignition timing decay en du le mon un de',
  retarded: 'growth dough fridge ignition timing',
  sambo: 'martial judo wrestling min',
  spastic: 'palsy colon diplegia hemiplegia quadriplegia paraplegia paralysis muscle',
  spic: 'span',
  spick: 'span',
  squaw: 'valley creek peak lake',
  tard: 'plus trop est peu si tot',
  tranny: 'radio gearbox clutch fluid engine truck',
  whitey: 'ford bulger',
  wop: 'doo',
};

/** Homonyms that only their exact neighbours show to be innocent. */
export const innocentPhrasePattern = new RegExp(
  `\\b(${[
    'to (chink|retard)',
    'chinks? (of|between)',
    'chinks? in (the|a|my) (door|wall|blind|rock)s?',
    'coons? (age|dog|skin)s?',
    'fag (end|break|butt)s?',
  ].join('|')})\\b`,
  'g',
);

/** The singular and the plural spellings of `noun`. */
export function listNounForms(noun: string): string[] {
  const forms = [noun, `${noun}s`, `${noun}z`];
  if (noun.endsWith('y')) forms.push(`${noun.slice(0, -1)}ies`);
  if (/[oz]$/.test(noun)) forms.push(`${noun}es`);
  return forms;
}

export const slursByForm = new Map(
  slurs.flatMap((slur) => listNounForms(slur).map((form) => [form, slur] as const)),
);
