import type { TaskRules } from '../phraseTables';
import { MEDICINE } from './vocabulary';

const MEASUREMENT =
  '(pressure|bp|sugar*|glucose|temperature|weigh*|pulse|oxygen|reading*|measure*)';
const EXERCISE = '(walk*|stroll|exercis*|stretch*|physio*|therapy|yoga)';
/** "I took it with my breakfast" is not about breakfast. */
const exceptions = [
  '(with|after|before|at) [my|the|a|some] [(glass|cup|sip) of] [orange|apple] (breakfast|lunch|dinner|supper|meal|food|water|tea|coffee|milk|juice)',
];

export const tasks: TaskRules = {
  kinds: {
    medicine: {
      phrases: [MEDICINE, 'shot|jab|cream|lotion|spray|nebuli*|(pressure|water|sugar) (one|ones)'],
    },
    measurement: { phrases: [MEASUREMENT] },
    pet: { phrases: ['cat|dog'] },
    housework: { phrases: ['plants|laundry|dishes|chores|lock*'] },
    exercise: { phrases: [EXERCISE] },
    meal: { phrases: ['breakfast|lunch|dinner|supper|meal|food|snack|eat|ate|eaten'], exceptions },
    drink: { phrases: ['water|tea|milk|juice|drink|glass|hydrat*|fluids'], exceptions },
    personalCare: {
      phrases: ['shower*|bath|wash|teeth|nap|hearing|stockings|socks|dressing|bandage'],
    },
  },
  dayPeriods: {
    morning: { phrases: ['morning|breakfast|first thing'] },
    afternoon: { phrases: ['afternoon|lunch*'] },
    evening: { phrases: ['evening|night|tonight|bedtime|supper'] },
  },
  careRoutine: {
    phrases: [
      `(my|the) [_] [_] (${EXERCISE}|water)|my [blood] ${MEASUREMENT}|checked|measured|tested|(went|been) for a walk`,
      '(glass|glasses) of water',
      `(yes|yeah|yep|already|done|did) & (${EXERCISE}|${MEASUREMENT}|water)`,
    ],
  },
};
