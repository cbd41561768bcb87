import type { AnswerPhrases, ReplyPhrases } from '../phraseTables';
import { MEDICINE, NUMBER } from './vocabulary';

const QUALIFIER =
  '(morning|afternoon|evening|night|bedtime|lunchtime|daily|usual|little|short|nice|long|white|blue|pink|yellow|red|heart|[blood] pressure|bp|sugar|diabetes|thyroid|cholesterol|water|sleeping|pain|eye|ear|insulin|leg|knee|breathing)';
// Counts stop at four, because a larger one may report an overdose.
const DETERMINER = `[[all|both] [of] (my|the|those|these|me|todays)|a|an|both|all] [one|two|three|four|1|2|3|4] [${QUALIFIER}] [${QUALIFIER}]`;
const PRONOUN =
  '(it [all]|that [one]|(them|em|those) [all|both]|(all|both) [of (them|it|those)]|all (two|three|four)|everything|the lot|mine)';
const READING =
  '([blood] (pressure|sugar|sugars|glucose) [reading|level*|check]|bp|temperature|weight|pulse|oxygen|reading*)';
const ACTIVITY =
  '(walk|stroll|exercise*|stretches|stretching|physio*|therapy|yoga|shower|bath|wash|nap|task|job|chores|laundry|dishes)';
const MEAL =
  '(breakfast|lunch|dinner|supper|meal|food|snack|[some|[big|full] (glass|glasses|cup) of] (water|tea|milk|juice)|drink|glass)';
const TREATMENT = `(${MEDICINE}|vitamin (b|c|d)|${QUALIFIER} (one|ones)|shot|jab|cream|lotion|spray|nebuli*|hearing aid*|[compression] (stockings|socks)|dressing|bandage)`;
const THING = `${DETERMINER} (${TREATMENT}|${READING}|${ACTIVITY}|${MEAL})`;
const OBJECT = `(${PRONOUN}|${THING} [and ${THING}])`;

const ADVERB = '[already|just [now]|only just|definitely|certainly|sure]';
const SUBJECT = `[i ${ADVERB} [have]] ${ADVERB}`;
const DURATION = `((a|an|one|a few|a couple [of]|half an|another|[another] ${NUMBER}) [more|little] (minute*|min|mins|moment*|second*|sec|hour*|while|bit|tick|mo|jiffy))`;
const MEALTIME =
  '((with|after|before|at) [my|the|a] (breakfast|lunch|lunchtime|dinner|supper|tea|coffee|food|meal|[some|glass of] water))';
const EARLIER_TODAY = `[already|now|just now|earlier [on]|first thing|[about] ${DURATION} (ago|back)|ages ago] [today|this (morning|afternoon|evening)|tonight] [${MEALTIME}|at ${NUMBER} [oclock]|on time|as usual|already|too|as well]`;

const LATER = `([a [little] [bit]] later [on|today]|soon|shortly|afterwards|tonight|this (afternoon|evening)|(in|after) [about|just] (${DURATION}|${NUMBER}|some time)|(after|when|once|as soon as) _ [_] [_] [_] [_])`;
const DO_TASK = `((do|take|have|check|get [round|around] to|get|use|drink|eat|finish|put in|go [for]) [${OBJECT}]|put ${OBJECT} (in|on))`;
const INTEND =
  '(i (will|shall)|i am [just] (going|about) to|[just] (about|going) to|let me|will) [just|go [and]]';

export const replies: ReplyPhrases = {
  completion: [
    `[(it|that|everything) is|(they|those) are|i am|(it|that) has been] ${ADVERB} [all|both] (done|finished|complete|completed|taken care of|sorted) ${EARLIER_TODAY}`,
    `[(it|that) is [been]|they (are|have been)] ${ADVERB} [all|both] taken ${EARLIER_TODAY}`,
    `[that is] ${THING} [is|are|(has|have) been] ${ADVERB} [all] (done|taken|finished|checked|completed) ${EARLIER_TODAY}`,
    `${DETERMINER} ${TREATMENT} (is|are) (in|on)`,
    `${SUBJECT} (took|taken|had|did|done|finished [taking|doing]|completed|swallowed|drank|drunk|ate|eaten|used|applied|checked|measured|tested|injected|(took|taken) care of) ${OBJECT} ${EARLIER_TODAY}`,
    `i ${ADVERB} did (take|do|have|finish|check|drink|use|go for) ${OBJECT} ${EARLIER_TODAY}`,
    `${SUBJECT} (finished|done|taken|took|completed|eaten|ate|exercised|walked|showered|stretched|measured) ${EARLIER_TODAY}`,
    `${SUBJECT} put (${OBJECT} (in|on)|(in|on) ${THING}|${DETERMINER} (drops|eyedrops)) ${EARLIER_TODAY}`,
    `${SUBJECT} ((went|been|gone) [out] (for|on)|(got|came|come) back from) ${DETERMINER} ${ACTIVITY} ${EARLIER_TODAY}`,
    `${SUBJECT} ((gave|given) myself|changed) ${DETERMINER} ${TREATMENT} ${EARLIER_TODAY}`,
    `${SUBJECT} ((brushed|cleaned) my teeth|weighed myself|(fed|walked) (the|my) (cat|dog)|watered (the|my) plants|locked (up|the door*)) ${EARLIER_TODAY}`,
    `${SUBJECT} got ${OBJECT} done`,
    '[i] (already|just) (did|have)|i (did|have) (already|just now)|done and dusted',
    '[you can] mark (it|that|this) [as] (done|taken|complete)',
  ],
  affirmation: [
    'yes|yeah|yea|yeh|yah|ya|yep|yup|aye|uh huh|affirmative|confirm|confirmed|i confirm',
    '[most] (absolutely|definitely|certainly)|indeed|of course|for sure|sure|you bet|you betcha',
    'exactly|naturally',
    '[(that|it|this) (is|would be)|you are] [absolutely|definitely|quite|totally|exactly|very|indeed] (correct|true|accurate)',
    '((that|it) is|you are) [absolutely|definitely|quite|exactly] right',
    '((that|it) (is|would be) a|(the|my) answer is|i said) yes',
    `(i ${ADVERB}|sure) (did|have) ${EARLIER_TODAY}`,
    '[i am] all set',
  ],
  snooze: [
    `[maybe|perhaps] ${LATER}`,
    `${INTEND} ${DO_TASK} [[right] now|(right|straight) away|${LATER}|${MEALTIME}]`,
    `(can|could|may) i ${DO_TASK} (later|in ${DURATION})`,
    `[(can|could|would|will) you] ((remind|ask|tell) me|ask|come back|try|ring|check back) (again|[again] ${LATER})`,
    `[just|wait|[just] give me|i need] ${DURATION}`,
    `snooze [it|that|the (alarm|reminder)] [for] [${DURATION}]`,
    '(hold|hang) on|wait|not [right|just] now|not at the moment|i am busy [right now]|i will',
    'will do',
    `[i am] [just] (doing|taking|getting|having) ${OBJECT} [[right] now]`,
    '[i am] (almost|nearly) (done|finished)|i am (eating|on the phone|in the middle of _ [_])',
  ],
  decline: [
    'no|nope|nah|naw|negative|no way|never|not [just] yet|not today|not really',
    '[i am] afraid not',
    '(absolutely|definitely|certainly|of course) not',
    '[(that|it) is] (false|wrong|incorrect|not (right|correct|true))',
    `[(it|that) is|i am] not [yet] (done|finished|taken) [${OBJECT}] [yet]`,
    `[i] [still] (have|did) not [yet] [(done|taken|had|checked|eaten|finished|been [for]) [${OBJECT}]|${DO_TASK}] [yet|today]`,
    `[i] [have] (forgot|forgotten) [${OBJECT}|to ${DO_TASK}]`,
    `i (do not (want|need) [to]|will not|am not going to|refuse [to]|can not) [${DO_TASK}|${OBJECT}] [today]`,
    `i am not (taking|doing|having) ${OBJECT} [today]`,
    `[i will|i am] (skip|skipping) [${OBJECT}|this one] [today]`,
    `i (can not find ${OBJECT}|[have] (ran|run) out [of ${OBJECT}])|leave me alone|go away`,
  ],
  // "OK" is filler because it agrees to do the task, and does not say that it is done.
  filler: [
    'oh|ah|um|er|erm|well|so|and|but|ok|all right|good|fine|hello|hi|hey|kinbell|please|sorry',
    '(thanks|thank you) [very much|so much|a lot|kindly] [for (asking|checking|reminding me|the reminder)]',
    'cheers|ta|[my] (dear|love|darling)|dearie|honey|sweetheart|sweetie|pet|sir|maam|madam|mate',
    'ji',
    'do not worry|no worries|i [already|just] told you|actually',
  ],
};

export const answers: AnswerPhrases = {
  acceptance: [
    'ok|all right|please|fine|right|sure thing|why not|go (ahead|on) [then]|please do',
    'do (it|that)',
    '[that] sounds (good|great|fine)|[that is a] good idea|that is (fine|good|it)|great|perfect',
    'that would be (good|great|nice|lovely|helpful|kind)|i would [(like|love) that]',
    'if you (would|could)',
    '(add|save) (it|that)|(call|ring|phone|tell|ask) (her|him|them|someone|my _) [now]|hurry',
    'quick|quickly',
    'let (her|him|them) know',
  ],
  refusal: [
    'do not [bother|do (it|that)|add (it|that)|(call|bother|tell) [her|him|them|anyone|anybody|my _]]',
    '[there is] no need|never mind|cancel [it|that]|(forget|leave) (it|that)|stop',
    'not [right] now|[maybe] later',
    '[i would] rather not|i am (fine|ok|all right) [now]|[that is] not necessary|false alarm',
  ],
};
