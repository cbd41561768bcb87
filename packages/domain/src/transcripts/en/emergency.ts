import { joinAlternatives } from '../phraseAutomaton';
import type { SearchRule } from '../phraseMatcher';
import { DRUG_NAME, MEDICINE, RELATIVE } from './vocabulary';

const PERSON = `(i|he|she|someone|somebody|${RELATIVE})`;
const BODY_PART = joinAlternatives([
  'head|forehead|face|mouth|lips|tongue|throat|neck|spine|rib|ribs|hip|side|body',
  'shoulder|arm|arms|elbow|wrist|hand|hands|finger*|leg|legs|knee|knees|ankle|foot|feet|bone',
  'skull|scalp|nose|chin|cheek|collarbone|pelvis|tailbone|thigh|shin|thumb',
  'eye|eyes|ear|jaw|stomach|belly|tummy|abdomen|lung|lungs|appendix|calf|toe|skin|stitches',
]);
const UNABLE = joinAlternatives([
  '(can|could|will) (not|hardly|barely|no longer) [even|seem to]',
  '(unable|not able|struggl*|too weak|no strength|hard|difficult|hurts) to',
  'trouble|difficulty|problem*|hard time',
]);
const PAIN = `(pain !(${MEDICINE})|pains|painful|hurt*|*ache|aches|aching|cramp*)`;
const FAINTNESS = '(dizz*|lightheaded|light headed|faint|woozy|giddy)';
const SYMPTOM = joinAlternatives([
  'weak*|sick|ill|unwell|nause*|vomit*|throwing up|sweat*|clammy|shak*|confused|blurr*|fever',
  'threw up|trembl*|shiver*|feverish|disoriented|drowsy|tingl*|diarrh*|rash|hives|wound|pale',
]);
const SEVERE = joinAlternatives([
  'severe*|terribl*|awful*|horribl*|dreadful*|unbearabl*|excruciating|intense|extreme*|worst',
  'sharp|stabbing|shooting|splitting|blinding|pounding|searing|sudden*|badly|serious*|violent*',
  'worse than|like hell|never (had|felt)|killing me|doubled (over|up)|agoni*',
  '(so|really|very|real) (bad|much)|lot of|not (bear|stand) (it|the)',
  'agony|getting worse|for hours',
]);
const INJURY =
  '(broke|broken|fractured|cracked|snapped|dislocated|gashed|sliced|scalded|burned|burnt|crushed)';
const NUMBNESS = joinAlternatives([
  'numb|numbness|droop*|sagging|paraly*|lopsided|crooked|limp|(gone|went|is|feels) [all] (weak|dead)',
  '(no|lost [the|all]) (feeling|use)|not (move|work|working|hold me)|(gave|given) (way|out)|buckled',
  'hanging|useless',
]);
const FALLEN = joinAlternatives([
  'fell|fallen|slipped|slid|tripped|stumbled|tumbled|toppled|collapsed|slumped|keeled|fainted',
  '(passed|blacked) out|went (flying|over on|down (hard|and|in the))',
]);
const SUPPORT = '(walker|frame|cane|stick|wheelchair|scooter|*ladder|stool|chair|rug)';
const VITAL_SIGN =
  '(heart|heartbeat|pulse|breath|breathing|sugar|pressure|oxygen|sight|vision|speech|pacemaker)';
const OWN_BODY = `((my|wifes|husbands) [whole|left|right|bad|good|blood] (${BODY_PART}|back|${VITAL_SIGN}) !(${MEDICINE}|exercise*|cream|door))`;
/** Ordinary on its own, and an emergency together with a sign of distress. */
const COMPLAINT = `(${PAIN}|${FAINTNESS}|${SYMPTOM})`;
const DISTRESS = joinAlternatives([
  `${SEVERE}|(can not|can hardly|can barely|unable to) !(sleep|find|remember|hear|wait|open|read|come)`,
  'will not|too (weak|painful|sore) to|scared|frightened|urgent*|hurry|need help|help me|not right|wrong|all over the place',
]);
const DAMAGE = joinAlternatives([
  `${INJURY}|smashed|shattered|busted|burst*|ruptured|torn|tore|ripped|slashed|sprained|wrenched`,
  'trapped|pinned|jammed|stuck|clutching|bent|sticking out|(come|came) open|swelling|gushing|dead|purple|bloody|lost|stopped|gone (funny|strange|odd|cold|black|dark)',
]);
const HAZARD = '(fire|flames|smoke|smoking|smoky|gas|fumes|burning|sparks|sparking)';
const HOME =
  '(house|home|flat|apartment|building|room|bedroom|kitchen|garage|basement|downstairs|upstairs)';
const STRANGER = '(someone|somebody|stranger*|a [strange] man|men|people|prowler)';
const TOOK = '(took|taken|swallowed|had|injected|drank|drunk|ate|(gave|given) myself)';
const CRY =
  '(oh|god|lord|no|please|someone|somebody|anyone|anybody|quick|quickly|hurry|kinbell|hey|hello|now)';

export const emergency: SearchRule = {
  phrases: [
    // Cries for help and requests for emergency services
    `^[${CRY}] [${CRY}] help [me|us] [${CRY}] [${CRY}] ($|help|i !(want|would|need to)|my|the|there|he|she|it|up|fire|police|call)`,
    '(someone|somebody|anyone|anybody) [please] [come [and]] help|save me $',
    '(please|alone|scared|hurt) help [me] $',
    '(get|send|fetch|call) [for] [me] [some] help !(with)|i am in (danger|trouble|a bad way)',
    'need (someone|somebody) [here] [now] $|send (someone|somebody)',
    'need [some] (help|assistance) [please] ($|[right] now|right away|quick*|urgent*|immediately|fast|i|getting up)',
    '(come|someone|somebody|doctor|nurse) (quick*|right away|at once|immediately|urgently)',
    '(medical|urgent|immediate) (help|attention|assistance)|(urgent|immediate) medical|emergency',
    'sos|ambulance !(arrived|came|took|went)|paramedic*',
    '(call|dial|ring|phone|get|need|send) [for] [the|a] (911|9 1 1|999|112|nine (one one|nine nine|eleven)|police|cops|fire (brigade|department|engine)|firemen|fire station|hospital $|poison control)',
    '^(911|999|police|murder)$|^(doctor|nurse) [please] help',
    '(need|get|fetch|send for|call) [me] a doctor|(call|get|ring|phone) the doctor [right] now',
    '((take|get|rush) (me|him|her)|(need to|must) (go|get)) to [the|a] (hospital|er|a and e) !(tomorrow|on|next|for)',
    // Falls and immobility
    `${SUPPORT} [has] [just] (tipped|toppled|slipped|gave way|(went|slid|rolled) (over|out|away))`,
    'from under me',
    `(landed|came down) [hard] on my ${BODY_PART}`,
    `(fell|fallen|came down|toppled) [over] (on|onto) [top of] (me|my ${BODY_PART})`,
    'i (am|have been) [lying|stuck] (down here|lying here for|flat on my back)',
    '(knocked|pushed|pulled) me (down|over|to the)',
    '(just|has|almost|nearly) (collapsed|slumped|keeled|fainted|passed out)',
    `(^|${PERSON}|and) [have|has|is] [just|[have] gone and] ${FALLEN}`,
    '(fell|fallen|came off) [down|off|out of] [the|my|a] (stairs|step*|bed|*chair|*ladder|stool|toilet)',
    '(had|taken|took) a [bit of a|_] (fall|tumble|spill)|lost my (balance|footing)',
    'head first|hit the (floor|ground|pavement)|i am (down and|falling $)',
    `${UNABLE} (get [back|myself|him|her] up|stand up|(pick|pull|lift) (myself|him|her)|get [back] (to|on) my feet|keep my balance|stay (conscious|awake after)|(roll|turn) over|sit up|get (off|out of) [the|my] (floor|toilet|ground|bath*|tub|shower|bed|*chair|couch|sofa))`,
    '(can|unable) (not|hardly|barely|to) (move|stand|walk|speak|talk|see|swallow|feel) [anything] ($|below|properly|at all|and|or|i|help|please|anymore)',
    `${UNABLE} (move|feel|lift|raise|use|(put [any] weight|stand|walk) on) (my|his|her|one) [left|right] ${BODY_PART}`,
    `(${PERSON} (am|is|have been|has been)|stuck|^lying|woke up|ended up|found (myself|him|her|my _)) [_] (on the [_] (floor|ground)|at the bottom of the stairs)`,
    'i am (stuck|trapped|pinned|wedged) !(on|with|at|for)',
    'locked (out*|myself out) … (cold|freezing|snow)',
    // Injuries
    `(spil*|tipped|poured|splashed|knocked) & (boiling|scalding|kettle|hot|pan) & (on|over|down) (me|myself|my ${BODY_PART})`,
    `${OWN_BODY} & (${DAMAGE}|${NUMBNESS})`,
    `(${INJURY}|hurt|cut|injured|stabbed|poisoned) myself|(cut|injured) my ${BODY_PART}`,
    `${INJURY} (something $|[a|an] ${BODY_PART})`,
    `(cut|twisted|injured|wound|burn|gash) & (bad|badly|deep*|blood|open) & (${BODY_PART}|i have)`,
    '(hit|banged|bumped|bashed|smacked|hurt|cut|knocked|split) [the back of] (my|his|her) head',
    `${PERSON} (am|is|got|was [just]|have been) [badly|seriously|really] (hurt|injured|wounded|stabbed|shot|attacked|robbed|mugged|bitten|poisoned|scalded|run over|hit by|knocked)`,
    'electric shock|electrocut*|(dog|snake) [has] (bit|bitten) (me|my)',
    '(had|been|been in|was) (a|an) [_] accident',
    'bleeding|hemorrhag*|(lot of|lots of|much|pool of|covered in) blood',
    '(blood|nosebleed|wound) & (cough*|vomit*|throw*|threw|spitting|passing|losing|lost|everywhere|all over|not stop|pouring|gushing|spurting|running|soak*|coming|stool|urine|toilet)',
    // Heart, breathing, stroke and consciousness
    `(left arm|jaw … arm|arm … jaw) & (${PAIN}|tingl*)`,
    `(one|left|right|his|her) (side|arm|leg|face) & ${NUMBNESS}`,
    `(sugar|pressure|oxygen) (is|reads|says) & (${FAINTNESS}|${SYMPTOM})`,
    `${PERSON} (am|is) (burning up|delirious|talking (nonsense|gibberish)|not making [any] sense)`,
    '(high|raging) fever',
    '(fever|my temperature) (is|of) [over] (103|104|105|40|forty|a hundred and (three|four|five))',
    `${COMPLAINT} & ${DISTRESS}`,
    `${OWN_BODY} … ${DISTRESS}`,
    `(${FAINTNESS}|${PAIN}) & ${SYMPTOM}`,
    `${SYMPTOM} … ${SYMPTOM}`,
    `(very|so|too|really) (${FAINTNESS}|ill|unwell)|(am|feel|feeling) (very|really) (sick|weak)`,
    'in agony|am in [great] pain|bad pain',
    `(chest|my heart !(${MEDICINE})) & (${PAIN}|tight*|pressure|pressing|heavy|weight|crush*|squeez*|burning|elephant|killing|funny|strange|wrong)`,
    '(heart*|pulse) & (racing|pounding|thumping|hammering|flutter*|skipping|irregular|jumping|stopped|fast|crazy|out of my chest)',
    'heart attack|cardiac arrest|palpitations|it is my heart $|cold sweat',
    '(my|his|her) (chest|breastbone)|angina|defibrillator',
    '(not stop|keep) (vomiting|throwing up|being sick|shaking|shivering)|vomit* … black',
    '(having|had|is|be) (a|an|another) [mini] (stroke|fit $|[_] [_] attack|[funny|bad] turn|hypo)',
    'seizure|convuls*|anaphyla*|(allergic|bad) reaction',
    `(not|hardly|barely|stopped|${UNABLE}) (breath*|(catch*|get*) (my breath|a breath|[any|enough] air))`,
    `breathing & (${SEVERE}|problem*|trouble|difficult*|hard|shallow|funny|labo*)`,
    '(short* of|(fighting|struggling) for) (breath|air)|breathless|gasping|wheezing|choking|choked on',
    'suffocating|smothered|drowning',
    '(stuck|caught|lodged) in (my|his|her) (throat|windpipe)',
    '(throat|tongue|lips|face) & (swell*|swollen|puff* up|closing|closed|shutting|huge|thick|tight*|blue)',
    '(mouth|face|smile) & (crooked|twisted|dropped|frozen)',
    'slurr*',
    `(words|speech) & (jumbled|muddled|garbled|(not|${UNABLE}) … out|out [all] wrong)`,
    'not see (out of|with|from) (one|my [left|right]) eye*|(gone|went|going) blind',
    'sudden* … not see',
    '(everything|vision|sight) [has|is] [went|going|gone] [all] (black|dark|spinning)',
    'room is spinning|see* (double|two of|stars)',
    '(lost|losing) (my (sight|vision)|consciousness)|unconscious|not conscious',
    '(will|is) not (wake|waking) up|unresponsive|(no|not (find|feel) a) pulse|foaming',
    `think [my] ${PERSON} is (dead|dying)|not think … breathing`,
    `${PERSON} [is … and] (is|will|does) not (wake|waking|respond*|moving|move $|come (round|to) $|open (his|her) eyes|answer me)`,
    '(not|unable to) (wake|rouse) (him|her|my _)',
    '(turning|turned|going|gone) [all] (blue|grey|gray|purple|limp|floppy) ($|and|in the face)',
    '(going to|about to|might|will|could|feel|feeling|keep|am|like) (faint*|(pass*|black*) out|collaps*)',
    '(sugar|pressure|oxygen) & (dangerously|very|really|extremely|way|sky) [too] (low|high)',
    '(sugar|pressure|oxygen) [_] (is|has) (too (low|high)|crash*|dropp*|run out|[over] (200|210|220|230|240|two hundred|two _) over)',
    `something [bad] is [_] (wrong with|happening to) (me|him|her|my ${RELATIVE})`,
    // Overdose, poisoning and self-harm
    `${TOOK} … (twice|double|two lots) & ${COMPLAINT} & ${MEDICINE}`,
    `overdos*|mixed up (my|the) ${MEDICINE}|(took|taken|swallowed) … by (mistake|accident)`,
    `${TOOK} [far|way] (too (many|much)|a (lot|handful|bunch) of|the wrong|someone elses|my (wifes|husbands)) … ${MEDICINE}`,
    `${TOOK} [about|over|around|at least|like] (a dozen|ten|twelve|fifteen|twenty|thirty|forty|fifty|10|12|15|20|30|40|50) [of my] [_] (pills|tablets|capsules|${DRUG_NAME})`,
    `(took|taken|swallowed) all … (sleeping (pills|tablets)|painkillers|${MEDICINE} (in the (bottle|box)|for the week|at once|in one go))`,
    '(took|taken|swallowed|injected) [far|way] too (many|much) ($|of|i|by|and|what|help|please)',
    '(took|taken|swallowed) ((the|a|an) (whole|entire)|half (a|the)|a) (bottle|box|pack*|strip|weeks)',
    '(swallowed|drank|drunk|ate) [_] [_] [_] (bleach|poison|detergent|battery|cleaning|cleaner|antifreeze|weed killer)',
    'i am (dying|(going|about) to die|not going to make it $)|(want|ready) to die',
    '(kill|killing|harm|harming|hang) myself|suicid*',
    'i can not go on $|want (it|it all|my life) to end|(end|ending) (it [all] ($|tonight|today)|my [own] life)',
    '(take|taking) my [own] life|(better off|rather be) dead|rather die $',
    `${MEDICINE} and (be done with|end|never wake|not wake)|wish i (was|were) dead`,
    '(not want|no (point|reason)|tired|sick|not worth) [to|in|of] (live|living|be* alive|go* on|be here) ($|any*|like this|i)',
    // Fire, gas and intruders
    'left the gas on|hear (someone|somebody) (downstairs|upstairs|moving|inside)',
    '^fire ($|fire|help|in)|(on|caught|catching|is a) fire|(in|into) flames|alight|ablaze',
    'exploded|(was|been) an explosion|carbon monoxide',
    'is (burning|smoking|sparking|smoky) ($|and|in)',
    `(smell*|reek*|stink*|see|there (is|are)|full of|lot of|fill* [up] with) [of|like] [_] ${HAZARD}`,
    `${HAZARD} [is|are|has] (coming|pouring|everywhere|all over|leak*|hissing|escaping|spreading|started|broke out|in (the|my) ${HOME})`,
    `${HAZARD} (alarm|detector) & (going|went|ringing|sounding|beeping|not stop)`,
    `${HOME} is (flood*|burning)|intruder*|burglar|burglars|(^|a|stop) (thief|robber)|thieves`,
    'being (attacked|robbed)',
    `(breaking|broke|broken|smash*|kick*|climb*|forcing|trying [to (break|get|force|open)]) (in $|[in|into|down] [through] (my|the) [_] (${HOME}|door|window|lock)) & (${STRANGER}|they|he)`,
    `${STRANGER} [i do not know] [is|are|[has] (got|gotten|come|came|walked)] (in|into|inside) (my|the) ${HOME}`,
    `${HOME} … broken into`,
    `(${STRANGER}|he|she) … ((hit|hitting|hurting|beating|attack*|threaten*|pushed) me|(has|with) a (gun|knife))`,
  ],
  exceptions: [
    // Idioms
    'slipped (on my (shoes|coat|jacket)|the|a|away)',
    '(fell|fallen) (asleep|silent|in love|behind (on|with|$)|for|out with|back [to] (sleep|asleep))',
    'stumbled (on|upon|across) (a|an|this)',
    'dying (to|for|of (boredom|thirst|hunger))|sick (of !(living|being alive)|and tired)',
    '(is|such|what) a pain in the neck',
    'chest of drawers|(patch|cream|ointment) [is] on my chest|heart (of gold|is full)|by heart',
    '(broke|breaks|all) my heart|(song|tune) out of my head|(hair|beard) (is|has) _ (grey|gray)',
    'burning (question|desire)|slept (badly|terribly)',
    '(thanks|thank you|like it|love it) (very|so) much|(so|very) much better',
    'blood (pressure|sugar|test*|work|thinner*) !(is|has|reads|feels|went|dropped|keeps)',
    'pain (killer*|relie*)',
    'emergency (contact*|fund*|brake|kit|exit)|in case of [an] emergency [call the _]',
    '(is|was|as) a paramedic',
    // Denials
    '(not an|no) (emergency|[chest] pain)|not need (help|(a|an|any) _)',
    '(am|is) not (bleeding|hurt|in pain|dizzy)',
    'not get up (early|before|(right|just) now)',
    // The past, and stories
    `(had (a (fall|stroke|heart attack)|chest)|fell|${INJURY}) … (last (year|month|winter|summer)|(years|months) ago|when i was [a] (little|young|child|girl|boy)|in (19*|20*))`,
    '(died|dies|passed away) (of|from) _ [_] [_]',
    '(the (patient|victim|suspect)|side effects [may] include) …',
    '^[please|can you] (play|sing|tell me about|who (sang|wrote|was)) _ [_] [_] [_] [_] $',
    '… in the [_] (scene|episode|movie|film|novel)',
    '(song|movie|film|book|story|joke|news|show) (about|called|on) [the|a] _ [_]',
  ],
};
