import type { AnswerPhrases, ReplyPhrases } from '../phraseTables';
import { MEDICINE, NUMBER } from './vocabulary';

const QUALIFIER =
  '(morning|afternoon|evening|night|bedtime|lunchtime|daily|usual|little|short|nice|long|white|blue|pink|yellow|red|heart|[blood] pressure|bp|sugar|diabetes|thyroid|cholesterol|water|sleeping|pain|eye|ear|insulin|leg|knee|breathing)';
// Counts stop at four, because a larger one may report an overdose.
const DETERMINER = `[[all|both] [of] (my|the|those|these|me|todays)|a|an|both|all] [one|two|three|four|1|2|3|4] [${QUALIFIER}] [${QUALIFIER}]`;
const PRONOUN =
  '(it [all]|that [one]|(them|em|those) [all|both]|(all|both) [of (them|it|those)]|all (two|three|four)|everything|every [single|last] one [of them]|the lot|mine)';
const READING =
  '([blood] (pressure|sugar|sugars|glucose) [reading|level*|check]|bp|temperature|weight|pulse|oxygen|reading*)';
const ACTIVITY =
  '(walk|stroll|exercise*|stretches|stretching|physio*|therapy|yoga|shower|bath|wash|nap|task|job|chores|laundry|dishes)';
const MEAL =
  '(breakfast|lunch|dinner|supper|meal|food|snack|[some|[big|full] (glass|glasses|cup) of] (water|tea|milk|juice)|drink|glass)';
const TREATMENT = `(${MEDICINE}|vitamin (b|c|d)|${QUALIFIER} (one|ones)|shot|jab|cream|lotion|spray|nebuli*|hearing aid*|[compression] (stockings|socks)|dressing|bandage)`;
const TASK_PHRASE = `${DETERMINER} (${TREATMENT}|${READING}|${ACTIVITY}|${MEAL})`;
const OBJECT = `(${PRONOUN}|${TASK_PHRASE} [and ${TASK_PHRASE}|you (told me to|said|mentioned)])`;

const ADVERB =
  '[already|just [now|this (minute|second)]|only just|definitely|certainly|sure|really]';
const SUBJECT = `[i ${ADVERB} [have]] ${ADVERB}`;
const DURATION = `((a|an|one|a few|a couple [of]|half an|another|[another] ${NUMBER}) [more|little] (minute*|min|mins|moment*|second*|sec|hour*|while|bit|tick|mo|jiffy))`;
const MEALTIME =
  '([right|just|straight] (with|after|before|at) [my|the|a] (breakfast|lunch|lunchtime|dinner|supper|tea|coffee|food|meal|[some|(glass|cup|sip) of] (water|milk|tea|[orange|apple] juice)))';
const RECENTLY = `[just|about] (a [little] (moment|minute|second|while)|(a few|a couple of|${NUMBER}) minutes|[half] an hour) (ago|back)`;
const EARLIER_TODAY = `[already|now|just now|earlier [on]|first thing|${RECENTLY}] [today|this (morning|afternoon|evening)|tonight] [${MEALTIME}|on time|as (usual|always)|(like|as) (you (said|asked|told me)|always|i always do)|already|too|as well]`;

const LATER = `([a [little] [bit]] later [on|today]|soon|shortly|afterwards|tonight|this (afternoon|evening)|(in|after) [about|just] (${DURATION}|${NUMBER}|some time)|(after|when !(should|shall|can|do|must|am|is|are)|once|as soon as) _ [_] [_] [_] [_])`;
const DO_TASK = `((do|take|have|check|get [round|around] to|get|use|drink|eat|finish|put in|go [for]) [${OBJECT}]|put ${OBJECT} (in|on))`;
const INTEND =
  '(i (will|shall)|i am [just] (going|about) to|[just] (about|going) to|let me|will) [just|go [and]]';

const YES = '(yes|yeah|yep)';
const ASSERT =
  '(i [can|will|would|must|have to|am going to] (say|confirm|answer|vote|go with) [that]|i am saying|i (mean|meant))';
const CLAIM_IS =
  '((that|it|this|what you said|(the|my|that|your) (answer|response|reply|statement) [to (that|this|your question)]) (is|would be|will be)|you are)';
const EMPHASIS =
  '[absolutely|[most] definitely|certainly|completely|quite|totally|exactly|very|indeed|100 [percent]]';

export const replies: ReplyPhrases = {
  completion: [
    `[(it|that|everything) is|that (ones|one is)|(they|those) are|i am|(it|that) (has|is) [all] been] ${ADVERB} [all|both] (done|finished|complete|completed|taken care of|sorted) ${EARLIER_TODAY}`,
    `[(it|that) is [been]|they (are|have been)] ${ADVERB} [all|both] taken ${EARLIER_TODAY}`,
    `[that is] ${TASK_PHRASE} [is|are|(has|have) been] ${ADVERB} [all] (done|taken|finished|checked|completed) ${EARLIER_TODAY}`,
    `${DETERMINER} ${TREATMENT} (is|are) (in|on)`,
    `${SUBJECT} (took|taken|had|did|done|finished [taking|doing]|completed|swallowed|drank|drunk|ate|eaten|used|applied|checked|measured|tested|injected|(took|taken) care of|(seen|saw) to|dealt with|handled) ${OBJECT} ${EARLIER_TODAY}`,
    `i ${ADVERB} did [indeed] (take|do|have|finish|check|drink|use|go for) ${OBJECT} ${EARLIER_TODAY}`,
    `${SUBJECT} (finished|done|taken|already took|completed|eaten|ate|exercised|walked|showered|stretched|measured) ${EARLIER_TODAY}`,
    `${SUBJECT} put (${OBJECT} (in|on)|(in|on) ${TASK_PHRASE}|${DETERMINER} (drops|eyedrops)) ${EARLIER_TODAY}`,
    `${SUBJECT} ((went|been|gone) [out] (for|on)|(got|came|come) back from) ${DETERMINER} ${ACTIVITY} ${EARLIER_TODAY}`,
    `${SUBJECT} ((gave|given) myself|changed) ${DETERMINER} ${TREATMENT} ${EARLIER_TODAY}`,
    `${SUBJECT} ((brushed|cleaned) my teeth|weighed myself|(fed|walked) (the|my) (cat|dog)|watered (the|my) plants|locked (up|the door*)) ${EARLIER_TODAY}`,
    `${SUBJECT} got ${OBJECT} (done|down me)`,
    '[i] (already|just) (did|have)|i (did|have) (already|just now)|done and dusted',
    '[you can] mark (it|that|this) [as] (done|taken|complete)',
    `(${DETERMINER} ${MEDICINE}|it|they) (went|has gone|have gone) down (fine|the hatch)`,
    `${TASK_PHRASE} i ${ADVERB} [have] ${ADVERB} (took|taken|had|done) ${EARLIER_TODAY}`,
    `(the|my) (nurse|carer|caregiver|aide|daughter|son|wife|husband) (gave|brought) (${OBJECT} to me|me ${OBJECT}) and i (took|had|swallowed) ${PRONOUN}`,
    `i remembered [to (take|do)] ${OBJECT}|i ${ADVERB} (have done|did) so`,
    `have (taken|done) ${OBJECT}`,
  ],
  affirmation: [
    `${YES}|yea|yeh|yeap|yah|ya|yup|yessir|aye|uh huh|confirm|[i am] (all set|positive)`,
    '[most] (absolutely|definitely|certainly)|indeed|of course|[that is] for sure|sure [thing]',
    'you bet|you betcha|exactly|naturally|totally|without a doubt',
    `[${ASSERT}] [${CLAIM_IS}] ${EMPHASIS} (correct|true|accurate|affirmative|confirmed|factual|a fact|the truth|the case|a (true|correct) statement)`,
    `[${ASSERT}] ${CLAIM_IS} ${EMPHASIS} right|(quite|exactly|absolutely) right`,
    'you got (it|that) [right]',
    `[${ASSERT}] [${CLAIM_IS}] [a|an] [big|definite|resounding|firm|clear|solid|emphatic|absolute|definitely] (yes|affirmative) [(from|for) me|to that|(as|is) (my|the) (answer|response)]`,
    `${YES} (it is|they are|that is (it|so)|i agree|i remembered)|i [can] confirm [it|that]`,
    '(i [definitely|certainly|sure|really|most certainly]|sure|certainly|course i) (did|have)',
    `${YES} [i (did|have)] (already|just now|${RECENTLY})`,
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
    'let me (finish|get|find|go) …|i (need|have) to (get|find|finish) … first',
    'i am (getting|fetching) [some] water',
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
    '(the|my) (doctor|nurse) (told me|said) (to stop|not to) …',
    `… (it is|they are) still (in the _ [_]|here|on the _)|i am out of ${OBJECT}`,
    '(there are|i have) none left|the (bottle|box) is empty',
    '(it|they) (make|makes) me (sick|dizzy|feel _)',
    `i could not (swallow|open|find|do|take) ${OBJECT}`,
  ],
  // "OK" is a courtesy because it agrees to do the task, and does not say that it is done.
  courtesy: [
    'oh|ah|um|uh|mm [hmm]|mhm|er|erm|well|why|ok|all right|kinbell|actually|cheers|ta|heck|hell',
    '(thanks|thank you) [very much|so much|a lot|kindly] [for (asking|checking|reminding me|the reminder)]',
    '[my] (dear|love|darling)|dearie|honey|hon|sweetheart|sweetie|pet|sir|maam|madam|miss|mate',
    'ji',
    'do not [you] (worry|fret)|(no need|not) to worry|no (worries|problem)',
    'i [already|just] (told you|said)',
  ],
  filler: [
    'so|and|good|fine|right|there|now|look|hello|hi|hey|please|sorry',
    'good (morning|afternoon|evening)|all good|(it|that) is (ok|fine|all right)',
    'i (did|have) not (forget|forgotten)|i remembered',
    '[you can] stop (asking|nagging|reminding|ringing) [me]|you can stop',
  ],
  contrast: ['but|though'],
  idioms: [
    'well (done|taken)|^(and|so|right|why) (done|finished) $|yeah right $',
    '(it|them|done) right $',
    `finished [all] (my|the) [_] [_] ${MEDICINE}|${MEDICINE} [is|are] [all] finished`,
    '(done|took it|did it) (well|good) $',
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
