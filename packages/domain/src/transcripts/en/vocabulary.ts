import { joinAlternatives } from '../phraseAutomaton';

export const NUMBER =
  '(#|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|twenty|thirty|forty|fifty|hundred|thousand)';

export const DOSE_UNIT =
  '(pill|pills|tablet|tablets|capsule*|dose|doses|drops|one drop|puff|puffs|sprays|units)';

export const DRUG_NAME = joinAlternatives([
  'aspirin*|ibuprofen|paracetamol*|acetaminophen|tylenol*|advil|aleve|motrin|naproxen|codeine',
  'tramadol|morphine|oxycodone|hydrocodone|insulin|metformin|warfarin|coumadin|eliquis|xarelto',
  'apixaban|clopidogrel|statin*|lipitor',
  'digoxin|nitroglycerin*|furosemide|lasix',
  'levothyroxine|thyroxine|synthroid|predniso*|gabapentin|melatonin',
  '*pril|*sartan|*olol|*statin|*azole|*cillin|*mycin|*floxacin|*cycline|*azepam|*dipine|*oxetine',
  '*azolam|*opram|*triptyline|*thiazide|*isone|*asone|*codone|*profen|*fenac|*tidine|*terol',
  '*gliptin|*flozin|*glutide|*dronate|*osin|*afil|*triptan|*izine|*purinol|*lactone|*apine',
  'nitro|plavix|tums|nyquil|miralax|imodium|claritin|zyrtec|percocet|vicodin|ventolin|ozempic',
  'benadryl|ambien|zolpidem|xanax|valium|sertraline|donepezil|levodopa',
  'lexapro|celexa|zoloft|prozac|cymbalta|flomax|crestor|norvasc|prilosec|nexium|aricept|metamucil|*tadine|*darone',
]);

export const MEDICINE = joinAlternatives([
  DOSE_UNIT,
  DRUG_NAME,
  'medicine*|medication*|med|meds|drug|drugs|prescription*|vitamin*|supplement*|antibiotic*',
  'painkiller*|pain killer*|blood thinner*|beta blocker*|diuretic*|laxative*|antacid*|steroid*',
  'antihistamine*|antidepressant*|inhaler*|puffer|injection*|eyedrops|cough (syrup|mixture)|(ml|mls) of [the|my] syrup',
  'pain reliever*|sedative*|tranquili*|sleep aid*|stool softener*|suppositor*|decongestant*',
  'ointment|patch|patches|calcium|magnesium|mg|mgs|mcg|milligram*',
]);

export const RELATIVE =
  '(daughter|son|family|wife|husband|sister|brother|mom|mum|mother|dad|father|grand*|niece|nephew|children|kids|carer|caregiver|neighbo*|friend)';
