import type { MediaPhrases } from '../phraseTables';

const ASK = '[(can|could|would|will) you [please]]';
const MEDIA = '[it|this [one]|that|[the|this|my|some] (music|song|video|track|sound|volume)]';
const A_BIT = '[a (bit|little [bit]|touch|lot)]';

export const media: MediaPhrases = {
  play: [
    `${ASK} (play|resume|continue|unpause|start|keep playing|carry on) [playing] ${MEDIA} [again]`,
  ],
  pause: [`${ASK} ((pause|stop) [playing] ${MEDIA}|turn ${MEDIA} off ${MEDIA})`],
  next: [
    `${ASK} [play|(go|skip) to] [the] (next|another|a different) [one|song|track|video]`,
    `${ASK} (skip ${MEDIA}|change (it|the (song|track|video|music))|play something else)`,
  ],
  louder: [
    `${ASK} [(make|play|turn) ${MEDIA}] ${A_BIT} louder`,
    `${ASK} (turn ${MEDIA} up ${MEDIA}|volume up|(raise|increase) [the] (volume|sound)) ${A_BIT}`,
    `[${MEDIA} is] too (quiet|soft|low)|i can not hear ${MEDIA}`,
  ],
  quieter: [
    `${ASK} [(make|play|turn) ${MEDIA}] ${A_BIT} (quieter|softer)`,
    `${ASK} (turn ${MEDIA} down ${MEDIA}|volume down|(lower|decrease|reduce) (it|[the] (volume|sound))) ${A_BIT}`,
    `[${MEDIA} is] too loud|not so loud`,
  ],
};
