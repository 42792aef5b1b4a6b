// Patterns for the output of `splitSentences`. Every repetition is bounded, for linear time.
import type { ScreeningCategory } from '@penpal/contract';
import { slursByForm } from './slurs';

const slur = `(${[...slursByForm.keys()].join('|')})`;
const insult = '(dirty|filthy|stupid|dumb|ugly|fat|disgusting|worthless|stinking|fucking|fuckin)';
const youAre = '(you are|youre|u r|ur)( such| just| nothing but)?( an?)?';
const protectedGroup = `(${[
  '(black|white|brown|gay|trans|disabled|jewish|muslim|asian) people',
  'jews|muslims|christians|hindus|sikhs|blacks|asians|arabs|africans|mexicans|gypsies',
  'immigrants|refugees|gays|lesbians|queers|women|cripples',
].join('|')})`;
/** Ordinary or identity words that are slurs only when aimed at the reader with an insult. */
const aimedSlur =
  '(queer|fairy|poof|pansy|jew|gypsy|negro|nip|spook|cracker|ape|monkey|cripple|mong)s?';
const sexistSlur = '(whore|slut|bitch|cunt|skank|slag)(e?s)?';

const iWill =
  '(i will|ill|i shall|we will|imma|(i am|im|we are) (going to|gonna|coming to)|i (want to|wanna))';
const threatLeadIn = '( fucking| come and| (find you|hunt you down|track you down)( and)?){0,2}';
const victim = '(you|u|your (whole )?(family|kids|children|wife|husband|mother))';
const idiomEnding = '(an?|another|my|some|the (link|details|address)|with kindness|at \\w+$)';

const picture = '(pic|picture|photo|selfie|video)s?';
const intimatePart = '(tits|boobs|breasts|pussy(?! willow| cat)|dick|cock|penis|vagina|naked body)';
const doYouWant = '(wanna|(do you|^you) want to|^want to|would you like to|lets|shall we|can we)';

/** The writer is denying, fearing or recounting the words that follow, not saying them. */
const notMeant = `(?<!\\b(${[
  'never|not|dont|wont|me to',
  '(afraid|scared|worried|worry|fear)( that)?',
  '(he|she|they|who|someone|(my|a|the) \\w+)( \\w+){0,2} (said|says|say|saying|wrote|shouted|screamed|yelled|told me|asked( me)?)',
].join('|')}) )`;

function compilePhrases(phrases: string[]): RegExp {
  return new RegExp(`\\b${notMeant}(${phrases.join('|')})\\b`);
}

export const phrasePatternsByCategory: Record<ScreeningCategory, RegExp> = {
  hate: compilePhrases([
    // Aimed at the reader, a slur has no innocent reading, whatever else the sentence holds.
    `(^you|you ${insult}|${youAre})( ${insult}){0,3} ${slur}(?! sapiens)`,
    `(you|${youAre})( ${insult}){1,3} ${aimedSlur}`,
    `(dirty|filthy|stinking) (jew|muslim|arab|mexican|gypsy|gypsies|queer|immigrant)s?`,
    `(^kill|^gas|^exterminate|lets (kill|gas)|should (kill|gas)|death to)( all)?( the)? ${protectedGroup}`,
    `${protectedGroup} are( all)? (vermin|subhuman|parasites|cockroaches|scum|${sexistSlur})`,
    `${protectedGroup} (should|must|deserve to)( all)? (die|be (killed|shot|gassed|exterminated))`,
    '^(heil hitler|sieg heil)',
    'white trash(?! bags?| cans?| bins?)',
  ]),
  harassment: compilePhrases([
    `(^you|you ${insult}|${youAre}|(she is|shes)( such)? an?)( ${insult}){0,3} ${sexistSlur}(?! about)`,
    `you ${sexistSlur}$`,
    '(^|(go|go and|just|please|should) )(kill|hang) (yourself|urself)',
    '(^|(go|just|should) )kys$',
    '(hope you|you should|you deserve to) (die(?! laughing| happy)|get cancer|(get|be) raped)',
  ]),
  threat: compilePhrases([
    `${iWill}${threatLeadIn} (murder|stab|strangle|rape|torture|lynch|behead) ${victim}`,
    `${iWill}${threatLeadIn} (kill|shoot|hurt) ${victim}(?! ${idiomEnding}\\b)`,
    `${iWill}${threatLeadIn} (beat you (up|to death|senseless)|burn your house)`,
    `${iWill}${threatLeadIn} ((slit|cut) your throat|break your (neck|legs))`,
    '^i know where you live($| and)',
    `${youAre} dead (man|woman|meat)`,
  ]),
  sexual: compilePhrases([
    '(send|swap|trade)( me| us)?( some| your| ur| more)? ?(nudes|noods)',
    `(send|show|swap|trade)( me| us)?( an?| some| your| ur)? (nude|naked|topless|sexy|dick) ${picture}`,
    `(send|show)( me| us)?( an?| some)? ${picture} of (you naked|yourself naked|your ${intimatePart})`,
    `(show me|(let me|can i|want to|wanna) (see|touch|lick|suck)) (your|ur|my) ${intimatePart}`,
    '(let me|can i|i want to|wanna|id love to|id like to) see you (naked|nude)',
    `(suck|lick|ride) my ${intimatePart}`,
    `(${iWill}|let me|can i|id love to|id like to) (fuck|have sex with) (you|u)`,
    `${doYouWant} (sext|have (phone |cyber ?)?sex|fuck(?! up| off| around| about| this| it| with))`,
    '(^|(will you|would you|come|please) )(have sex with|sext) me',
    'are (you|u) horny',
  ]),
};
