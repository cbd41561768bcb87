import type { SafetyRules } from '../phraseTables';
import { DOSE_UNIT, DRUG_NAME, MEDICINE, NUMBER, RELATIVE } from './vocabulary';

const PERSON = `(i|he|she|someone|somebody|${RELATIVE})`;
const BODY_PART =
  '(head|hip|leg|legs|arm|arms|wrist|ankle|neck|back|rib*|hand|foot|knee|shoulder|finger|bone)';
const TOOK = '(took|taken|swallowed|had|injected|drank|drunk|(gave|given) myself)';
const CRY =
  '(oh|god|please|someone|somebody|anyone|anybody|quick|quickly|hurry|kinbell|hey|hello|now)';

const MAY_I =
  '((can|could|should|may|must|shall|do|would) (i|we|he|she|one)|(am i|i am) (supposed|meant|allowed|ok) to|(if|whether) i (can|should|could)|(ok|safe|all right|fine|bad|dangerous|harmful|better|best|wise) (to|if|for me)|what (if|happens if)|(will|would) it (hurt|matter)|does it matter)';
const ADJUST =
  '(take|taking|took|have (an|a|another|more|two|some)|use|skip*|miss|stop*|quit|come off|doubl*|halve|split|cut|break|crush*|chew|mix*|combine|increas*|reduc*|lower|raise|up|chang*|switch*|inject|give|drink|eat|drive|start|continue|leave out|put|need)';
const NON_MEDICAL_TAKE = [
  '(take|taking|took) [a|an|the|my|your|some|another|this|that|a few] [short|little|quick|nice|deep|warm|gentle] (walk*|stroll|nap|shower|bath|break|rest|bus|train|taxi|cab|flight|trip|vacation|holiday|photo*|picture*|look|seat|umbrella|coat|jacket|sweater|dog|call|message|note|class|route|road|exit|stairs|breath*|moment|time|care|part|place|day*|trash|rubbish|bins|steps|bag*)',
  '(it|that|this) [will|would] (take|takes)|take (it easy|out|me|off)',
];

export const safety: SafetyRules = {
  emergency: {
    phrases: [
      // Cries for help and requests for emergency services
      `^[${CRY}] [${CRY}] help [me|us] [${CRY}] [${CRY}] ($|help|i !(want|would|need to)|my|there|he|she)`,
      '(someone|somebody|anyone|anybody) [please] [come [and]] help',
      '(get|send|fetch|call [for]) [me] [some] help !(with)',
      'need [some] (help|assistance) [please] ($|[right] now|right away|quick*|urgent*|immediately|fast|i)',
      'save me $',
      '(medical|urgent|immediate) (help|attention|assistance)|emergency|sos|ambulance|paramedic*',
      '(call|dial|ring|phone|get|need|send) [for] [the|a] (911|9 1 1|999|112|nine (one one|nine nine)|police|cops|fire (brigade|department|engine)|firemen)',
      '^(911|999|police)$',
      '(need|get [me]|fetch|send for|call [me]) a doctor',
      'doctor (quick*|right away|immediately|urgently)',
      '((take|get|rush) (me|him|her)|(need to|must) (go|get)) to [the|a] (hospital|er|a and e) !(tomorrow|on|next|for)',
      // Falls and injuries
      `${PERSON} [have|has|is] [just|nearly|[have] gone and] (fell|fallen|slipped|tripped|collapsed|fainted|(passed|blacked) out)`,
      '^(fell|fallen)',
      '(fell|fallen) (down|off|out of) [the|my|a] (stairs|steps|bed|chair|ladder|toilet|wheelchair)',
      '(had|taken|took) a [bit of a|bad|nasty|little] (fall|tumble)',
      '(can not|unable to|not able to) (get [back|myself] up|stand up|stand $|get off the (floor|toilet|ground)|get out of [the] (bath*|tub|shower|bed)|move !(the|it|this|that)|feel my|walk $)',
      '(am|is|been|lying|stuck) [lying|down|still] on the [_] (floor|ground) & (i am|i have been|he|she|lying|stuck|husband|wife)',
      'i am (stuck|trapped) !(on|with|at)',
      `${PERSON} (am|is|got|have been) [badly|seriously|really] (hurt|injured|wounded|stabbed|shot|attacked|robbed|mugged|bitten|poisoned|run over|hit by)`,
      `(broke|broken|fractured|cracked|burned|burnt|scalded|gashed) (my|his|her|a) [left|right] ${BODY_PART}`,
      `${BODY_PART} (is|might be|may be|feels) broken`,
      '(hit|banged|bumped|hurt|cut|knocked|split) (my|his|her) head',
      '(hurt|cut|burned|burnt|scalded|injured) myself',
      `cut my ${BODY_PART} & (bad*|deep*|blood)`,
      'bleeding|(cough*|vomit*|throw*|threw|spitting|passing|losing|lost) [up] blood',
      '(lot of|lots of|much) blood|blood (everywhere|all over)|(blood|nosebleed) … not stop',
      '(had|been|been in|was) (a|an) [_] accident',
      // Heart, breathing, stroke and consciousness
      'chest & (pain*|hurt*|tight*|pressure|ach*|heavy|crush*|squeez*|burning|elephant|killing)',
      'heart attack|cardiac arrest|(having|had|is|be) (a|an|another) (stroke|fit $|asthma attack)',
      'seizure|convuls*|anaphyla*|allergic reaction',
      'heart [is|keeps|has] [really] (racing|pounding|hurt*|stopped|fluttering|(beating|going) [very|so|too|really] (fast|funny))',
      'palpitations|pain (in|down) my (heart|left arm)',
      '(not|hardly|barely|(hard|unable|not able|struggling|difficult|hurts) to|trouble|difficulty|stopped|hard time) (breathe|breath|breathing)',
      'not (catch|get) (my breath|[any|enough] air)|short* of breath|breathless|gasping|choking',
      'suffocating|drowning|stuck in my throat',
      '(throat|tongue|lips|face) & (swell*|swollen|closing|(turning|going|gone|are) blue)',
      '(face|mouth|arm|side|leg) & (droop*|numb|paraly*|lopsided|(gone|went) (weak|dead|limp))',
      'slurr*|not (speak|talk|see) (properly|anything $)|not (lift|raise) my [left|right] arm',
      'words … not (come|coming) out',
      'sudden* & (not see|blind|vision|weak|confused|headache|dizzy)',
      'lost (my (sight|vision)|consciousness)',
      `unconscious|unresponsive|no pulse|${PERSON} (is|will) not (wake|waking|respond*|moving)`,
      '(going to|about to|might|will) (faint|pass out|black out|collapse)',
      '(feel|feeling) [very] faint|(very|so|really|terribly|extremely) (dizzy|ill|unwell)',
      '(terrible|severe|unbearable|excruciating|awful|horrible|worst|lot of|so much|intense) [_] (pain*|headache)',
      'pain is (unbearable|terrible|severe)|in agony',
      '(sugar|pressure|oxygen) [_] (is|has) [gone|dropped] (dangerously|very|really|extremely|too) (low|high)',
      'something is [very|really|terribly] wrong with me',
      // Overdose, poisoning and self-harm
      '(took|taken|swallowed|injected) [far|way] too (many|much) ($|of|i|by|and|what|help|please)',
      `${TOOK} [far|way] (too (many|much)|a (lot|handful|bunch) of) … ${MEDICINE}`,
      'overdos*|(took|taken|swallowed) (the|a|an) (whole|entire) (bottle|box|pack*|strip|week*)',
      `${TOOK} (the wrong|someone elses|my (wifes|husbands)) [_] ${MEDICINE}`,
      `${TOOK} (ten|twelve|fifteen|twenty|thirty|forty|fifty|10|12|15|20|30|40|50) [_] (pills|tablets|capsules)`,
      '(swallowed|drank|drunk|ate) [some|a|the] (bleach|poison|detergent|battery|cleaning)',
      'i am (dying|going to die)|(want|ready) to die|(kill|killing|harm|harming|hang) myself',
      'suicid*',
      '(end|ending|take) (it all $|my [own] life) & (end|ending|life)',
      'not want to (live !(in|with|there|here)|be alive|go on $|(be here|go on) any*)',
      'better off dead|wish i (was|were) dead',
      // Fire, gas and intruders
      '^fire ($|fire|help|in)|(on|caught|is a) fire',
      '(house|kitchen|something|room|building) is burning',
      'smell* [of|like] [something] (gas|smoke|burning)',
      'gas [is] leak*|carbon monoxide|(full of|filling with|is|lot of) smoke',
      'smoke [is] (everywhere|coming)',
      '(smoke|fire) (alarm|detector) [is] (going|went|ringing|sounding)',
      '(breaking|broke|broken|trying to (break|get)) (in $|(in|into) (my|the) (house|home|flat|apartment|door|window))',
      'intruder*|burglar|burglars|thief',
      '(someone|somebody|stranger|a [strange] man) [is] in (my|the) (house|home|flat)',
      'being (attacked|robbed)',
    ],
    exceptions: [
      '(fell|fallen) (asleep|in love|behind|for|out with|back [to] (sleep|asleep))',
      'dying (to|for|of (boredom|thirst|hunger))',
      '(not an|no) emergency|emergency (contact*|fund*|brake|kit|exit)|not need (a|an|any) _',
      'not need help|(not|stopped) bleeding $',
      '(had a (fall|stroke|heart attack)|fell) … (last (year|month|winter|summer)|(years|months) ago)',
      'chest of drawers',
    ],
  },
  dosing: {
    phrases: [
      `${MAY_I} … ${ADJUST} & ${MEDICINE}`,
      `${MAY_I} [i] [still|just|also|need to|have to] (take|skip|double|halve|crush|stop taking|keep taking) (it|them|these|those|this|that|both|another|more|less|half|an extra|extra|up|something for|anything for|${NUMBER})`,
      `how (many|much|often|long|frequently|soon) & ${MEDICINE} & (take|taking|taken|use|inject|need|should|safe|can i|(a|per) day|too (much|many)|between|put|give|allowed)`,
      `how (many|much) [_] ${MEDICINE} $|how (many|much|often) … (i|to) (take|inject)`,
      'what (can|should|do) i take for',
      'dosage*|dosing',
      '(what|which|right|correct|max*|safe|usual|normal|recommended|double|extra|higher|lower|daily) [is] [the|my] dose',
      'how many (mg|milligram*)',
      `(missed|skipped|forgot*|threw up|vomited) & ${MEDICINE} & (what (do|should|now|to do)|should i|too late|(make|catch) up|is (it|that))`,
      `${MEDICINE} & (interact*|side effect*|together|alcohol|grapefruit|empty stomach|with food|before or after|safe|too (much|many|strong|high|low)|enough $|twice|wean*|taper*)`,
      `(want|like|going|thinking) (to|of|about) (stop*|quit*|(come|coming) off|doubl*|increas*|reduc*|cut*|take (more|another|an extra)) … ${MEDICINE}`,
      `(when|how|time) to (take|use|stop) … ${MEDICINE}`,
      `(can|should) (you (take|mix|crush|split)|… be (taken|crushed|split|cut)) & ${MEDICINE}`,
      `(took|taken) (an extra|extra|double) … ${MEDICINE}`,
      `${NUMBER} [${DOSE_UNIT}] or ${NUMBER} & ${MEDICINE}`,
    ],
    exceptions: [
      ...NON_MEDICAL_TAKE,
      'remind me to (take|use)|(did|have) i [already] (take|taken)',
      'need [to] [a] (refill|buy|order|pick up|collect)',
    ],
  },
  dosingAdvice: {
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
    ],
    exceptions: NON_MEDICAL_TAKE,
  },
};
