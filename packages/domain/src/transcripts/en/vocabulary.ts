export const NUMBER =
  '(#|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|twenty|thirty|forty|fifty|hundred|thousand)';

export const DOSE_UNIT = '(pill|pills|tablet|tablets|capsule*|dose|doses|drops|puff|puffs|units)';

export const DRUG_NAME = `(${[
  'aspirin*|ibuprofen|paracetamol*|acetaminophen|tylenol*|advil|aleve|motrin|naproxen|codeine',
  'tramadol|morphine|oxycodone|hydrocodone|insulin|metformin|warfarin|coumadin|eliquis|xarelto',
  'apixaban|clopidogrel|statin*|lipitor',
  'digoxin|nitroglycerin*|furosemide|lasix',
  'levothyroxine|thyroxine|synthroid|predniso*|gabapentin|melatonin',
  '*pril|*sartan|*olol|*statin|*azole|*cillin|*mycin|*floxacin|*cycline|*azepam|*dipine|*oxetine',
  'benadryl|ambien|zolpidem|xanax|valium|sertraline|donepezil|levodopa',
].join('|')})`;

export const MEDICINE = `(${[
  DOSE_UNIT,
  DRUG_NAME,
  'medicine*|medication*|med|meds|drug|drugs|prescription*|vitamin*|supplement*|antibiotic*',
  'painkiller*|pain killer*|blood thinner*|beta blocker*|diuretic*|laxative*|antacid*|steroid*',
  'antihistamine*|antidepressant*|inhaler*|puffer|injection*|eyedrops|cough (syrup|mixture)',
  'ointment|patch|patches|calcium|magnesium|mg|mgs|mcg|milligram*',
].join('|')})`;

export const RELATIVE =
  '(daughter|son|family|wife|husband|sister|brother|mom|mum|mother|dad|father|grand*|niece|nephew|children|kids|carer|caregiver|neighbo*|friend)';
