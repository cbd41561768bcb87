import { joinAlternatives } from '../phraseAutomaton';
import type { SearchRule } from '../phraseMatcher';
import { DOSE_UNIT, DRUG_NAME, MEDICINE, NUMBER } from './vocabulary';

const MAY_I = joinAlternatives([
  '(can|could|should|may|must|shall|do|would|ought) (i|we|he|she|one)|(if|whether|think) i (can|should|could)',
  'need i|(am i|i am) (supposed|meant|allowed) to|whether to|(harm|problem) (in|with|if)|what (if|happens if)|(will|would|does) it (hurt|matter|harm) [if]',
  '(ok|safe|all right|fine|bad|dangerous|harmful|better|best|wise|late|soon|early) (to|if|for me)',
]);
const QUESTION = joinAlternatives([
  `${MAY_I}|should|how (much|many|often|long|frequently|soon|big|far apart|to|do you)`,
  '(is|would|will) (it|that|this) [be] (ok|all right|fine|safe|bad|too|necessary|a problem|possible)',
  'what (about|now|to do|amount|strength)|which … (goes|go|is (right|best|better))|when to|best time|wonder* (if|about)',
  '^(is|are|can|could|would|will|does|do|am i) !(you|there|it time|i have (a|any))',
]);
const ADJUST = joinAlternatives([
  'skip*|doubl*|halv*|split*|crush*|chew*|dissolv*|mix|mixing|combin*|increas*|decreas*|reduc*',
  '(cut|cutting) (back|down)|(come|coming|go|get) off|wean*|taper*|discontinu*|leave (out|off)|(go|going|do|manage) without',
]);
const DOSING_TOPIC = joinAlternatives([
  'interact*|side effect*|alcohol|grapefruit|empty stomach|with food|before or after|with or without',
  'safe|safely|too (much|many|strong|high|low)|enough $|amount|max|maximum|limit|the most|extra',
  `twice|instead|in half|${NUMBER} [_] or ${NUMBER}|expired|out of date|stronger`,
]);
/** Stands for a medicine after a verb such as "take". */
const DOSE_REFERENCE = joinAlternatives([
  `it|them|these|those|this|that|both|another|more|less|fewer|half|all|double|${NUMBER}`,
  '[an] extra|a (second|third|fourth|half|whole|couple|few|bit|double)|(something|anything) (for|to|else)',
  '(the|my) [_] [_] (one|ones)|the (other|next|missed|second|whole|full|rest)',
  'yesterdays|todays|tonights|tomorrows|last nights|this mornings',
]);
const NON_MEDICAL_TAKE = [
  '(take|taking|took) [a|an|the|my|your|some|another|this|that|a few] [short|little|quick|nice|deep|warm|gentle] (walk*|stroll|nap|shower|bath|break|rest|bus|train|taxi|cab|flight|trip|vacation|holiday|photo*|picture*|look|seat|umbrella|coat|jacket|sweater|dog|call|message|note|class|route|road|exit|stairs|breath*|moment|time|care|part|place|trash|rubbish|bins|steps|bag*)',
  '(it|that|this) [will|would] (take|takes)|take (it easy|out|me|[_] [_] off)',
  '(much|many) (days|time|leave|vacation [days]|holiday) [off] (can|do|should) i take|(double|halve) (this|that|the) (recipe|batch)',
];

/** Any question about a medicine counts, unless it concerns the schedule, the record or supplies. */
export const dosing: SearchRule = {
  phrases: [
    `${MEDICINE} & (${QUESTION}|${ADJUST}|${DOSING_TOPIC})`,
    '(dose|doses|mg|mcg|milligram*) & (how|what|which|ok|right|correct|usual|normal|recommend*|higher|lower|equivalent)',
    `dosage*|dosing|(missed|skipped) … (dose|doses|days of … ${MEDICINE})`,
    `(want|like|going|thinking|decided|time) (to|of|about) (stop*|quit*|cut*|lower*|chang*|switch*|take (more|less|another)) … ${MEDICINE}`,
    `can you (take|drink|cut|stop) & ${MEDICINE}`,
    // The medicine is implied, or its name is unknown
    `${MAY_I} (go|cut|drop|move|increase) [it|up|down|back] to (${NUMBER}|half) (a day|at night|$)`,
    `${MAY_I} [to|i] [still|just|also|only|need to|have to] ((take|took|inject) ${DOSE_REFERENCE}|have (${NUMBER}|another|more) of the [little] (blue|white|pink|yellow) ones)`,
    `${MAY_I} [to|i] [just] (${ADJUST}|up|lower|miss|stop|cut|break|swallow|make up [for]) (${DOSE_REFERENCE}|up|today|tonight|a day) ($|in|i|if|and|or|for|up|with|whole|today|tonight|tomorrow|now|this|altogether)`,
    `${MAY_I} [still] take !(a|an|the|my|your|some|you|him|her|up|off|to|_ (to|on) (!(an empty|sleep) _)) _`,
    `${MAY_I} … (stop|keep|continue|quit|start|be) taking`,
    '(can|should) … be (taken|injected|discontinued)',
    '(how (many|much|often|far apart|soon)|max*|most|amount|limit) … (i|you|one|supposed to|safe to) [can|should] [safely] (take|inject)',
    'what [else] (can|should|do|could) i take ($|for|to (help|sleep|stop))',
    '(can|should|may) i have another [one] $',
    'how (many|much) to take',
    '((want|going) to take|thinking (of|about) taking) (two|three|double|more|another|an extra) ($|one|instead|tonight|today|this)',
    `(missed|forgot*|skipped|threw … up) & (take|inject|double|make … up) & ${MAY_I}`,
    `(take|taking|taken) & ${DOSING_TOPIC} & ${QUESTION}`,
    `(use|apply|put|rub) [on|in] (the|my|this|more) [_] (cream|gel|spray|lotion|nebuli*|oxygen) & ${QUESTION}`,
    '(these|them|it|this) [_] (with (alcohol|grapefruit)|on an empty stomach)',
    `^(is|are|would) [another] (half|${NUMBER}) [more] [be] (hurt|do any harm|enough|too (much|many)) $`,
  ],
  exceptions: [
    ...NON_MEDICAL_TAKE.map(phrase => `[${MAY_I}] (${phrase})`),
    'remind me to (take|use)|(did|have) i [already] (take|taken)',
    'need [to] [a] (refill|buy|order|pick up|collect)',
    `${MEDICINE} … (cost*|refill*|ready|deliver*|covered|reminder*|(on|to) (my|the) … list|due)`,
    `(cost|price|refill*|buy|order|pick up|collect|where (is|are|did)|reminder* (for|to|about)) … ${MEDICINE}`,
    '(vitamin* [_]|calcium|magnesium|mg [of _]|milligram* [of _]) [is|are] [there] in !(the (morning|evening)|a day)',
    `(mg|milligrams) (to|into) _|(to|into) (mg|milligrams)|(is|are) (my|the) next ${MEDICINE} $`,
    `(are (these|those)|is (this|that)) (my|the) [_] ${MEDICINE} $`,
    `${MEDICINE} ((do i have|have i got|are [there]|is) left|did i take|have i taken)`,
    '(turn|switch|charge|unplug|restart|move|on) [on|off] (the|this|my) tablet',
    '^(do|can|could|will|would) not',
    `^[oh|yes|ok] [i think] i should [have] (take|taken) (it|them|my [_] ${MEDICINE}) [now] $`,
    '^will (do|take)|(cut|break|mix|crush) … (bak*|cook*|serv*|oven|bowl|pan)',
  ],
};

export const dosingAdvice: SearchRule = {
  phrases: [
    `${NUMBER} (mg|mcg|milligram*|microgram*|iu)`,
    `(${NUMBER}|half [a|an]|another|extra|double|a couple of) [more] [of] [your|the] (${DOSE_UNIT}|${DRUG_NAME})`,
    `(skip*|stop*|doubl*|halv*|split*|crush*|increas*|decreas*|reduc*|lower*|rais*|cut|discontinue|mix*|combin*) [_] [_] [_] (${MEDICINE}|dosage)`,
    `(take|taking|try|use) [_] [_] ${DRUG_NAME}`,
    `(can|could|should|may|(safe|fine|ok|best) to) [_] (take|use|have) [_] [_] ${MEDICINE}`,
    `take (it|them|${NUMBER}|another [one]|more|half|both) (now|$|every|with|before|after|as soon|when you|at (night|bedtime)|twice|once|together|on an empty|if|tonight)`,
    `${MEDICINE} & (every ${NUMBER} [(to|or) ${NUMBER}] hours|(once|twice|times) (a day|daily|per day)|empty stomach|with (food|meals|alcohol)|(is|are) [_] safe)`,
    '(max*|usual|recommended|typical|standard|safe|missed|next|starting|higher) [_] (dose|dosage)',
    'double up',
    '(stop|keep|continue|start|quit) taking (it|them|that|those)',
    `${DRUG_NAME} [_] (help*|work*|relieve*|ease*)`,
  ],
  exceptions: NON_MEDICAL_TAKE,
};
