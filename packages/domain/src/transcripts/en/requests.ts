import type { RequestRules, TodoPatterns } from '../phraseTables';
import { MEDICINE, RELATIVE } from './vocabulary';

const LIST = '(list|lists|checklist|tasks|chores|errands|my to do)';
const OPENING = '^[hey|hi|hello|ok|oh|well|yes|now|no] [kinbell] [please]';
const REQUEST = `(${OPENING}|(can|could|would|will) (you|i|we) [please]|(want|need|like|have) [you] to|lets|help me|please|i (must|should|will)|(necessary|time|important) (to|that i)|go ahead and)`;

export const requests: RequestRules = {
  checkConfirmation: {
    phrases: [
      `((did|have|had) i|(if|whether) i [have]) [already|last|remember* to|forget to] (take|taken|took|have|had|do|did|done|use*|put|check*|measure*|miss*|go|been|drink|drunk|confirm*) & (${MEDICINE}|it|them|everything|anything|reminder*|walk|exercise*|pressure|sugar|water|shot)`,
      `(when|what time) was my last ${MEDICINE}|last time i (took|had)`,
    ],
  },
  addTodo: {
    phrases: [
      `(add|added|adding|put|place|include|included|insert|write|note|jot|stick|pop|throw|append|enter|(needs to|should) (go|be)) & ${LIST}`,
      `(need|want|like) !([you] to (know|hear|see|read|tell|check|go)) … (added|put|on) [to|on] (my|the) … ${LIST}`,
      `make sure … on … ${LIST}`,
      'remind me [tomorrow|later|tonight] to|(make|take) a note|(write|jot|note) [this|that] down|note that|^[please] put down',
      `${OPENING} add !(#|up)|(new|create a) (task|to do)|do not let me forget`,
    ],
    exceptions: [
      '((did|have) i|(if|whether|what|that|everything|things|items) i [have]) [already|remember to] (add*|put|place*|create [a task]|write|wrote|include*|note*)',
      '(ask*|tell|told) you to (remind me|add|put)',
      '[(need|want|like) [you] to] (know|see|check|hear|tell me) (if|whether|what) …',
      '^(is|are|was|has|what) …',
      'remind me (of|what)',
    ],
  },
  listTodos: {
    phrases: [
      '(my|the|to do|shopping|grocery|task|chore) (list|lists|checklist)|my to do|tasks|chores',
      'errands|(what|which) lists',
      'what [else] [do] i (have|need) [left] to (do|buy|get done)|(left|anything) [for me] to do',
      'what [still|else] (needs|must) (doing|to be done|i do)',
      'what … (i (have|need|got|am supposed)|have i got|am i supposed) to (do|get done|accomplish|complete|finish)',
      'what … things … i have|what (should|must) i (do|get done) today',
      '(anything|something|things) … i (need|have) to do',
    ],
    exceptions: [
      '[my|the] (reminder* [_] [_] list|list (of|in) [all] [my|the] reminders|list of things [i _] to (remember|recall))',
    ],
  },
  listReminders: {
    phrases: [
      'reminder*|reminded|my (schedule|agenda|calendar|diary|appointment*|alarms|plans)',
      'any (appointment*|alarms|events|plans)|anything (scheduled|planned|coming up)',
      '(what|anything|something|things|thing|items) & (to (remember|recall|keep in mind)|to remind me|not [to|want to|supposed to] forget|i (forget|forgetting|forgot))',
      'what [else] is (next|coming up|planned|scheduled|on [for] (today|tomorrow))',
      'what (do i have|have i got) (on|today|tomorrow|next|planned|this|coming)',
      `next (${MEDICINE}|appointment)|(when|what time) (is|are) my … ${MEDICINE}`,
      `(what|which) ${MEDICINE} … (today|tonight|due)|time for my … ${MEDICINE}`,
      '(what|anything|something) & (remind me|you to remember)',
    ],
    exceptions: ['remind me (what|of the) (day|date|time|month|year)'],
  },
  skipTrack: {
    phrases: [
      '(next|skip*|another|different|change|switch|following|new|past|after this) & (song|track|tune|music|video|playlist)',
      `${REQUEST} (skip|next) [it|this|that|ahead] [one] [please] $|(play|to) the next [one]`,
      'play something (else|different)',
      '(forward|ahead|advance|move on|jump|pass|(not [like|want]|hate|tired of|enough of) this) & (song|songs|track|tune)',
      'skip (this|that|it|to|ahead|over)|next one $',
    ],
  },
  changeVolume: {
    phrases: [
      'volume|louder|quieter|softer|loudly|quietly|softly|loudness|mute|unmute|speak up',
      '(too|so) (loud|quiet|soft)|(quiet|pipe) down|loud enough',
      '(turn|crank) (it|that|this|yourself|(the|your) (sound|music|voice|speaker*|audio|radio)) [way] (up|down)',
      '(turn (up|down)|raise|lower|increase|decrease|reduce) [the|your] (sound|music|voice|speaker*|audio|radio)',
      '(not|hardly|barely) hear (you|it|that|a thing|$)',
      'decibel*|(be|more|less|bit) (quiet|loud)',
      '(sound|voice|audio|music|speaker*) & (low|lower|high|higher|loud|up $|down $|level|increase*|decrease*)',
      '(talk|speak) (lower|higher|loud)|keep it down|turn (up|down) $',
    ],
  },
  requestCall: {
    phrases: [
      `${REQUEST} [video] (call|phone|ring|dial|telephone|facetime|contact) _`,
      '(make|place|start) a [phone|video] call|give _ [_] a (call|ring|buzz)',
      'get _ [_] [for me] on the (phone|line)|(ask|tell|have|get) _ [_] [_] (call|ring|phone) (me|back|$)',
      '(want|like|need|can i|could i|let me) [to] (talk|speak) (to|with) !(you)',
      '(connect me|put me through|get (hold|in touch)) (to|with|of)',
      `(call|ring|phone|reach|contact) my ${RELATIVE}`,
      '(a|phone|video) call (to|with)|(dial|facetime) _',
      '(call|phone|ring) _ [_] (for me|please|now) $',
      '(mind|try|start) (calling|phoning|ringing|dialing) _',
    ],
    exceptions: ['(do|should|shall|can) i call you|(do|would) you call (a|an|it|that)|call it'],
  },
  getWeather: {
    phrases: [
      'weather|forecast|humidity|umbrella|raincoat|temperature|how many degrees',
      '(what is it|is it) like (outside|out)',
      '(is it|will it|does it|is there|will there|chance*|going to|supposed to|expect*|how) & (rain*|snow*|showers|sunny|cloudy|windy|storm*|fog*|frost*|icy|freezing|humid)',
      '(is it|will it) [going to] [be|get] [a] [very] (hot|cold|warm|chilly|cool|nice|dry|wet|mild|clear)',
      'how (hot|cold|warm|chilly) … (it|outside|today)',
      '(need|wear|take|bring) (a|my) (coat|jacket|sweater|scarf|gloves|hat)|(bundle|wrap) up|need (sunscreen|boots)',
      'the (high|low) [for] (today|tomorrow|tonight)',
      'tornado*|hurricane*|blizzard*|thunder*|hail*|sleet*|precipitation|drizzl*|heat wave',
      'raining|snowing|(the|current|outdoor) conditions',
      '(how|what) [is|does|will] (it|today|tomorrow) … (outside|outdoors|out there|out $)',
      'it [will|is going to|going to|supposed to] [be|get] (freeze|rain|snow)',
      'it (will|is going to|supposed to) (be|get) (hot|cold|warm|chilly|cool|nice|sunny)',
      '(hot|cold|warm|nice|chilly|degrees) (out|outside)',
      'sun (be|come|going to be|is) (out|shining)',
      'how (hot|cold|warm|chilly) (is|will)|any (rain|snow|sun|wind|storms)',
    ],
    exceptions: ['under the weather|(my|oven|a) temperature'],
  },
  getTime: {
    exceptions: ['(all|at|by) the time'],
    phrases: [
      'what times it|what (time|hour) (is it|it is|do (you|we) (have|make it)|have you got|would it be|$)',
      '(current|exact|right|correct|present|local) time',
      '(what is|tell me|give me|know|have|got|check|say|need|what) the (time|hour)',
      'time (is it|please|[right] now|of day|check)|^[the] time ($|in)|clock say',
      'have you [got] the time|when is it [right] now|current _ time|what hour',
      'time (it is|in _ [_] $)|the time [is] [please|currently] $|how late is it|on the clock',
      'clock (read*|show*)|is it (past|after|nearly|almost) _ [yet] $|is it (noon|midday|midnight|_ oclock|*time) (yet|already|now)',
    ],
  },
  getDate: {
    phrases: [
      '(the|todays|tomorrows|current|what|which|full) date|^date|date (today|tomorrow|please)',
      '(what|which) [is the] (day|month|year) [of the (week|month)] [and _] ($|(is|was|will) (it|today|tomorrow|yesterday|this)|(it|today|tomorrow|this) (is|will)|are we|today|would it)',
      'what is (today|tomorrow) $|what (today|tomorrow) is',
      'is (it|today|tomorrow) (monday|tuesday|wednesday|thursday|friday|saturday|sunday|the (#|weekend))',
      'day of the (week|month)|(current|todays) (day|month|year)',
      '(tell me|know|give me) the (day|month|year)',
    ],
  },
  help: {
    phrases: [
      'what … (you can|can you) (do|help)|(what|which) … (ask [of] you|can i ask)',
      'what [else|things] (can|do) you (do|help)|what you can do|what (can|should) i (ask|say)',
      'how (do you|does this) work|how do i use (you|this)',
      '(can|could|will) you help|help (me|with)|(who|what) are you $',
    ],
  },
  goodbye: {
    phrases: [
      'goodbye|bye|good night|goodnight|cheerio|(see|talk to|speak to) you (later|soon|tomorrow)',
      'that (is|will be) all !(right)',
      `${OPENING} (stop|close|cancel|never mind|nothing [else]|go away|see you) [thanks|thank you] $`,
    ],
  },
  thanks: { phrases: ['thanks|thank you|^cheers|appreciate (it|that)|much obliged'] },
  greeting: {
    phrases: [
      '^(hello|hi|hey|hiya|howdy|morning|good (morning|afternoon|evening|day)) [_] [_] $',
      'how are you|are you there',
    ],
  },
};

const LIST_NAME = String.raw`(?:(?:my|the|our) )?(?:[\w-]+ ){0,3}?(?:list(?: of [\w ]+? to do)?|to.?do'?s?|tasks|chores)`;
const ADD = '(?:add|put|place|include|insert|write|note|jot|stick|pop|throw)(?: down)?';
const ONTO = '(?:on ?to|to|on|in|into)';

export const todos: TodoPatterns = {
  requests: [
    String.raw`\b${ADD} ${ONTO} ${LIST_NAME}\b(?: list\b)?(.*)`,
    String.raw`\b${ADD} (.+) ${ONTO} (?=my |the |our )${LIST_NAME}\b`,
    String.raw`\b${ADD} (.+?) ${ONTO} ${LIST_NAME}$`,
    String.raw`\b(?:need|want|like) (.+?) (?:to be )?(?:added\b|put ${ONTO} )`,
    String.raw`\b(?:remind me (?:\w+ )??to|let me forget(?: to)?|a note(?: to| that| of)?|new task)\b(.+)`,
    String.raw`\b(?:add(?: a (?:task|to.?do)(?: to)?)?|(?:write|jot|note|put) down(?: that)?)\b(.+)`,
  ].map(source => new RegExp(source, 'i')),
  padding: /^please\b|(?:,? ?\b(?:please|for me|thanks|thank you))+$/gi,
  placeholder: /^(?:it|this|that|something|(?:an?|another) (?:new )?(?:item|thing|task))$/i,
};
